import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../components/Icon';
import { OptionTile } from '../../components/OptionTile';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { EXPORT_FORMATS, FORMAT_DEFINITIONS, type ExportFormat } from '../../engine/export/exportOptions';
import { useProGate } from '../../hooks/useProGate';
import type { OptionSectionProps } from './useExportJob';

const FORMAT_ICONS = {
  print: 'print',
  png: 'image',
  jpeg: 'images',
  pdf: 'document-text',
  'batch-pdf': 'documents',
  separations: 'color-filter',
  svg: 'shapes',
  zpl: 'receipt',
} as const satisfies Record<ExportFormat, string>;

export function FormatPicker({ job, onChange }: OptionSectionProps): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = useProGate();
  const tileStyle = useWindowDimensions().fontScale > 1 ? styles.wideTile : styles.narrowTile;
  return (
    <Section title={t('output.format')}>
      <Row gap="small" role="radiogroup" aria-label={t('output.format')} style={styles.grid}>
        {EXPORT_FORMATS.map((format) => {
          const { feature } = FORMAT_DEFINITIONS[format];
          const icon = FORMAT_ICONS[format];
          const isSelected = format === job.options.format;
          return (
            <OptionTile
              key={format}
              title={t(`output.formats.${format}`)}
              isSelected={isSelected}
              isLocked={isLocked(feature)}
              onPress={() => runIfUnlocked(feature, () => onChange({ format }))}
              style={tileStyle}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size="large"
                color={isSelected ? 'selection' : 'text'}
              />
            </OptionTile>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
  // Four tiles and their gaps fit in a row, and five do not.
  narrowTile: { flexBasis: '21%', flexGrow: 1 },
  // With a larger font, a quarter of the row would split a name such as "Separations".
  wideTile: { flexBasis: '30%', flexGrow: 1 },
});
