import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { getCodeType, isLinearSymbology } from '../../engine/barcode/symbologies';
import { substituteTokens } from '../../engine/merge/tokens';
import { getRecordTitle } from '../../engine/scan/labelCodes';
import { getElementName, getExcerpt } from '../../i18n/elementNames';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScanSelection, ScanTarget } from './scanTarget';

interface TargetSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  target: ScanTarget;
  onChange: (changes: Partial<ScanSelection>) => void;
  onChooseLabel: () => void;
}

export function TargetPill({ target, onPress }: { target: ScanTarget; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { document, codes, code, records, record } = target;
  const label = joinDetails([
    document.name,
    codes.length > 1 && getElementName(t, code),
    records.count > 1 && t('scan.record', { number: record.index + 1 }),
  ]);
  return (
    <Chip label={`${t('scan.target.title')}: ${label}`} onPress={onPress} style={styles.pill}>
      <AppText variant="mono" numberOfLines={1} ellipsizeMode="middle" style={styles.pillText}>
        {label}
      </AppText>
      <Icon name="chevron-down" size="small" />
    </Chip>
  );
}

export function TargetSheet({ target, onChange, onChooseLabel, ...sheetProps }: TargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { document, codes, records, record } = target;

  function selectCode(codeId: string): void {
    sheetProps.onClose();
    onChange({ codeId });
  }

  return (
    <Sheet {...sheetProps} title={t('scan.target.title')}>
      <Section title={t('scan.target.label')}>
        <RowGroup>
          <ListRow
            title={document.name}
            subtitle={t('scan.choose.another')}
            icon="pricetag-outline"
            onPress={onChooseLabel}
          />
        </RowGroup>
      </Section>
      <Section title={t('scan.target.code')}>
        <RowGroup>
          {codes.map((code) => (
            <ListRow
              key={code.id}
              title={getElementName(t, code)}
              subtitle={getExcerpt(substituteTokens(code.payload, record))}
              icon={isLinearSymbology(getCodeType(code)) ? 'barcode-outline' : 'qr-code-outline'}
              isSelected={code === target.code}
              onPress={() => selectCode(code.id)}
            />
          ))}
        </RowGroup>
      </Section>
      {records.count > 1 && (
        <Section title={t('scan.target.record')}>
          <RowGroup>
            <ListRow
              title={t('common.record.position', { number: record.index + 1, total: records.count })}
              subtitle={getRecordTitle(document, record)}
            >
              <Stepper
                label={t('scan.target.record')}
                value={record.index + 1}
                min={1}
                max={records.count}
                isInteger
                onChange={(number) => onChange({ recordIndex: number - 1 })}
              />
            </ListRow>
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '90%', alignSelf: 'center' },
  pillText: { flexShrink: 1 },
});
