import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogAction } from '../../components/Dialog';
import { setSerialStart } from '../../engine/export/plannedSerials';
import type { SerialOverlap } from '../../engine/merge/serialRanges';
import { useProGate } from '../../hooks/useProGate';
import { editDocument } from '../../store/editor/edits';
import { useAppDispatch } from '../../store/hooks';

interface SerialDialogProps {
  overlap: SerialOverlap;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks whether an output that would repeat serials continues from the next one or reprints them. */
export function SerialDialog({ overlap, onConfirm, onClose }: SerialDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runIfUnlocked } = useProGate();
  const { count, firstSerial, lastSerial, continuation } = overlap;

  function continueSerials(start: number): void {
    dispatch(editDocument((document) => setSerialStart(document, start)));
    onConfirm();
  }

  const actions: DialogAction[] = [{ title: t('output.serials.reprint'), variant: 'secondary', onPress: onConfirm }];
  if (continuation) {
    actions.unshift({
      title: t('output.serials.continue', { serial: continuation.nextSerial }),
      onPress: () => runIfUnlocked('serials', () => continueSerials(continuation.start)),
    });
  }

  return (
    <Dialog
      title={t('output.serials.title')}
      message={
        count === 1
          ? t('output.serials.single', { serial: firstSerial })
          : t('output.serials.range', { total: count, firstSerial, lastSerial })
      }
      actions={actions}
      onClose={onClose}
    />
  );
}
