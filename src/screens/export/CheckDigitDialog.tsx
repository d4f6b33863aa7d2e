import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import type { ErrorOverride } from '../../engine/export/errorOverrides';
import { ACCENTS, type Accent } from '../../theme/colors';

interface CheckDigitDialogProps {
  /** Has at least one correction. */
  override: ErrorOverride;
  onConfirm: () => void;
  onClose: () => void;
}

interface NumberRowProps {
  label: string;
  value: string;
  checkDigitIndex: number;
  accent: Accent;
}

function NumberRow({ label, value, checkDigitIndex, accent }: NumberRowProps): ReactElement {
  return (
    <Row accessible gap="tiny" style={styles.numberRow}>
      <AppText variant="section" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="code">
        {value.slice(0, checkDigitIndex)}
        <AppText variant="code" color="onAccent" style={{ backgroundColor: ACCENTS[accent] }}>
          {value[checkDigitIndex]}
        </AppText>
        {value.slice(checkDigitIndex + 1)}
      </AppText>
    </Row>
  );
}

/** Confirms the output of right check digits in place of the typed ones. It shows the first and counts the others. */
export function CheckDigitDialog({ override, onConfirm, onClose }: CheckDigitDialogProps): ReactElement {
  const { t } = useTranslation();
  const { corrections, skippedRecordCount } = override;
  const [{ value, correctedValue }] = corrections;
  const checkDigitIndex = [...value].findIndex((digit, index) => digit !== correctedValue[index]);
  const actionTitle =
    corrections.length > 1
      ? t('output.override.correctAll', { total: corrections.length })
      : t('output.override.printAs', { value: correctedValue });

  return (
    <Dialog
      title={t('output.override.checkDigitTitle')}
      actions={[{ title: actionTitle, onPress: onConfirm }]}
      onClose={onClose}
    >
      <Card>
        <NumberRow label={t('output.override.typed')} value={value} checkDigitIndex={checkDigitIndex} accent="error" />
        <NumberRow
          label={t('output.override.corrected')}
          value={correctedValue}
          checkDigitIndex={checkDigitIndex}
          accent="selection"
        />
        {corrections.length > 1 && (
          <AppText variant="monoSmall" color="textSecondary" align="right">
            {t('output.override.moreNumbers', { count: corrections.length - 1 })}
          </AppText>
        )}
      </Card>
      <AppText color="textSecondary">{t('output.override.checkDigitWarning')}</AppText>
      {skippedRecordCount > 0 && (
        <Notice tone="warning" message={t('output.override.othersSkipped', { count: skippedRecordCount })} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ numberRow: { flexWrap: 'wrap', justifyContent: 'space-between' } });
