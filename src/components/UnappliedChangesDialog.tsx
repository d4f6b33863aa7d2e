import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogAction } from './Dialog';

interface UnappliedChangesDialogProps {
  canApply: boolean;
  onApply: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before a form closes with changes that were not applied. */
export function UnappliedChangesDialog({
  canApply,
  onApply,
  onDiscard,
  onClose,
}: UnappliedChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  const discardAction: DialogAction = {
    title: t('newLabel.unapplied.discard'),
    variant: 'secondary',
    onPress: onDiscard,
  };
  return (
    <Dialog
      title={t(canApply ? 'newLabel.unapplied.title' : 'newLabel.unapplied.invalidTitle')}
      message={t(canApply ? 'newLabel.unapplied.message' : 'newLabel.unapplied.invalidMessage')}
      actions={canApply ? [{ title: t('newLabel.settings.apply'), onPress: onApply }, discardAction] : [discardAction]}
      dismissTitle={t('newLabel.unapplied.keepEditing')}
      onClose={onClose}
    />
  );
}
