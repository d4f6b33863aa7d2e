import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { getFieldHeader, resolveField } from '../../../engine/merge/fields';
import { formatToken } from '../../../engine/merge/tokens';
import { applyOpacity, getAccentTint } from '../../../theme/colors';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';

interface FieldChipProps {
  dataSource: DataSource;
  field: string;
  onPress: () => void;
}

export function FieldChip({ dataSource, field, onPress }: FieldChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUnknown = resolveField(dataSource, field) === undefined;
  const header = getFieldHeader(dataSource, field) ?? field;
  const name = header === field ? field : t('data.fields.mappedName', { field, header });
  const accent = isUnknown ? 'error' : 'selection';

  return (
    <Touchable
      role="button"
      aria-label={isUnknown ? t('data.fields.unknownName', { field }) : name}
      accessibilityHint={t('data.fields.chipHint')}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="tiny"
        style={[
          styles.chip,
          { backgroundColor: getAccentTint(accent), borderColor: applyOpacity(colors[accent], 0.35) },
        ]}
      >
        {isUnknown && <Icon name="alert-circle" size="small" color="error" />}
        <AppText variant="mono" color={accent} numberOfLines={1} style={styles.text}>
          {header === field ? formatToken(field) : `${formatToken(field)} = ${header}`}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 32,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
  },
  text: { flexShrink: 1 },
});
