import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { MenuSheet, type MenuAction } from '../../components/MenuSheet';
import { RenameDialog } from '../../components/RenameDialog';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { getDocumentName } from '../../i18n/documentName';
import type { DocumentSummary } from '../../services/documents/documentSummary';
import { selectUnsavedDocument } from '../../store/editor/saveSlice';
import { discardUnsavedEdits } from '../../store/editor/session';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  acknowledgeConflict,
  deleteDocument,
  duplicateDocument,
  renameDocument,
} from '../../store/library/documentActions';
import { shareLabelFile } from '../../store/library/labelFiles';
import { selectSyncState } from '../../store/sync/selectors';

interface DialogProps {
  summary: DocumentSummary;
  onClose: () => void;
}

/** The deletion of a label that was ever uploaded reaches the drive, also when sync is off for now. */
function getDeletionScope(summary: DocumentSummary): 'unreadable' | 'local' | 'synced' {
  if (summary.status !== 'ok') return 'unreadable';
  return summary.syncState === 'local' ? 'local' : 'synced';
}

function DeleteDialog({ summary, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('library.delete.title', { name: getDocumentName(t, summary) })}
      message={t(`library.delete.${getDeletionScope(summary)}`)}
      actions={[
        { title: t('common.delete'), variant: 'destructive', onPress: () => dispatch(deleteDocument(summary.id)) },
      ]}
      onClose={onClose}
    />
  );
}

function DiscardDialog({ summary, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('library.discard.title')}
      message={t('library.discard.message', { name: getDocumentName(t, summary) })}
      actions={[
        { title: t('library.discard.confirm'), variant: 'destructive', onPress: () => dispatch(discardUnsavedEdits()) },
      ]}
      onClose={onClose}
    />
  );
}

/** The actions of one Library card, and the dialogs that they open. */
export function DocumentMenu({ summary, isOpen, onClose }: DialogProps & { isOpen: boolean }): ReactElement {
  const { id } = summary;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runTask } = useTaskRunner();
  const [dialog, setDialog] = useState<'rename' | 'delete' | 'discard' | null>(null);
  const isConflict = useAppSelector(
    (state) => summary.status === 'ok' && selectSyncState(state, summary) === 'conflict',
  );
  const isUnsaved = useAppSelector((state) => selectUnsavedDocument(state)?.id === id);
  const name = getDocumentName(t, summary);
  const closeDialog = (): void => setDialog(null);

  const actions: MenuAction[] = [];
  if (isConflict) {
    actions.push({
      title: t('library.conflict.title'),
      subtitle: t('library.conflict.subtitle'),
      icon: 'checkmark-circle-outline',
      onPress: () => dispatch(acknowledgeConflict(id)),
    });
  }
  if (summary.status === 'ok') {
    actions.push(
      { title: t('common.rename'), icon: 'pencil-outline', onPress: () => setDialog('rename') },
      {
        title: t('common.duplicate'),
        icon: 'copy-outline',
        onPress: () => runTask(() => dispatch(duplicateDocument(id))),
      },
      {
        title: t('library.share.title'),
        subtitle: t('library.share.subtitle'),
        icon: 'share-outline',
        onPress: () => runTask(() => dispatch(shareLabelFile(id))),
      },
    );
  }
  if (isUnsaved) {
    actions.push({
      title: t('library.discard.action'),
      icon: 'arrow-undo-outline',
      isDestructive: true,
      onPress: () => setDialog('discard'),
    });
  }
  actions.push({
    title: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => setDialog('delete'),
  });

  return (
    <>
      <MenuSheet title={name} actions={actions} isOpen={isOpen} onClose={onClose} />
      {dialog === 'rename' && (
        <RenameDialog
          title={t('library.renameTitle')}
          name={name}
          onRename={(newName) => newName !== summary.name && dispatch(renameDocument(id, newName))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && <DeleteDialog summary={summary} onClose={closeDialog} />}
      {dialog === 'discard' && <DiscardDialog summary={summary} onClose={closeDialog} />}
    </>
  );
}
