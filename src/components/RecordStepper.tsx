import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { announceLiveText } from '../hooks/useLiveRegion';
import { useCurrentRecord } from '../hooks/useRecords';
import { recordSelected } from '../store/editor/editorSlice';
import { useAppDispatch } from '../store/hooks';
import { BORDER_WIDTHS, RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface RecordStepButtonProps {
  direction: 'previous' | 'next';
  variant?: 'surface' | 'raised';
}

export function RecordStepButton({ direction, variant = 'raised' }: RecordStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { records, record } = useCurrentRecord();
  const targetIndex = record.index + (direction === 'next' ? 1 : -1);

  function selectRecord(): void {
    dispatch(recordSelected(targetIndex));
    announceLiveText(t('common.record.position', { number: targetIndex + 1, total: records.count }));
  }

  return (
    <IconButton
      icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
      variant={variant}
      label={t(`common.record.${direction}`)}
      isDisabled={targetIndex < 0 || targetIndex >= records.count}
      onPress={selectRecord}
    />
  );
}

/** Steps through the records of the open document. It is absent when there is only one. */
export const RecordStepper = memo(function RecordStepper(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { records, record } = useCurrentRecord();
  if (records.count < 2) return null;
  return (
    <Row gap="tiny" style={styles.stepper}>
      <RecordStepButton direction="previous" />
      <AppText variant="button" align="center" aria-live="polite" style={styles.position}>
        {t('common.record.position', { number: record.index + 1, total: records.count })}
      </AppText>
      <RecordStepButton direction="next" />
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  position: { flexGrow: 1, flexShrink: 1 },
}));
