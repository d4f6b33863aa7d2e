import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Section } from '../../../../components/Section';
import { SegmentedPicker } from '../../../../components/SegmentedPicker';
import type { QrElement } from '../../../../engine/document/elementSchema';
import { LockedFeatureRow } from '../controls/LockedFeatureRow';
import { useElementUpdate } from '../panel';
import { PayloadField, type CodePanelProps } from './PayloadField';
import { ScanCheckRow } from './ScanCheckRow';

const CORRECTION_LEVELS = [
  { level: 'L', recoverablePercentage: 7 },
  { level: 'M', recoverablePercentage: 15 },
  { level: 'Q', recoverablePercentage: 25 },
  { level: 'H', recoverablePercentage: 30 },
] as const;

export function QrPanel(props: CodePanelProps<QrElement>): ReactElement {
  const { element } = props;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const options = CORRECTION_LEVELS.map(({ level, recoverablePercentage }) => ({
    value: level,
    label: `${level} ${t('inspector.percent', { value: recoverablePercentage })}`,
  }));
  return (
    <>
      <PayloadField {...props} />
      <Section title={t('inspector.code.errorCorrection')}>
        <SegmentedPicker
          label={t('inspector.code.errorCorrection')}
          options={options}
          value={element.ecLevel}
          onChange={(ecLevel) => applyChanges({ ecLevel })}
        />
        <AppText variant="caption" color="textSecondary">
          {t('inspector.code.errorCorrectionDetail')}
        </AppText>
      </Section>
      <ScanCheckRow />
      <LockedFeatureRow feature="data" />
    </>
  );
}
