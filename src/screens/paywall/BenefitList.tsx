import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEMPLATE_COUNTS } from '../../catalog/templates/catalog';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { ProFeature } from '../../engine/features';
import { LIMITS } from '../../engine/limits';
import { ACCENTS } from '../../theme/colors';
import { BORDER_WIDTHS, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';

const BENEFITS = ['merge', 'runs', 'rules', 'press', 'formats', 'templates'] as const;

type Benefit = (typeof BENEFITS)[number];

const BENEFIT_ICONS: Record<Benefit, IconName> = {
  merge: 'server',
  runs: 'apps',
  rules: 'git-branch',
  press: 'color-filter',
  formats: 'barcode',
  templates: 'sparkles',
};

const FEATURE_BENEFITS: Record<ProFeature, Benefit> = {
  data: 'merge',
  serials: 'merge',
  sheets: 'runs',
  batch: 'runs',
  tables: 'rules',
  rules: 'rules',
  spotLayers: 'press',
  separations: 'press',
  cmyk: 'press',
  zpl: 'formats',
  svg: 'formats',
  gs1Validation: 'formats',
  highResolution: 'formats',
  templates: 'templates',
};

const MESSAGE_VALUES = { ...TEMPLATE_COUNTS, rowLimit: LIMITS.dataRowCount };
const ROW_PADDING = 5;

function BenefitRow({ benefit, isHighlighted }: { benefit: Benefit; isHighlighted?: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row accessible role="listitem" gap="medium" style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <View style={[styles.tile, isHighlighted && styles.highlightedTile]}>
        <Icon name={BENEFIT_ICONS[benefit]} color={isHighlighted ? 'onAccent' : 'pro'} />
      </View>
      <Column grow gap="none">
        <AppText variant="row">{t(`paywall.benefits.${benefit}.title`, MESSAGE_VALUES)}</AppText>
        <AppText variant="caption" color={isHighlighted ? 'text' : 'textSecondary'}>
          {t(`paywall.benefits.${benefit}.detail`, MESSAGE_VALUES)}
        </AppText>
      </Column>
    </Row>
  );
}

/** Lists what Pro adds, starting with the benefit that holds `feature`. */
export function BenefitList({ feature }: { feature: ProFeature | undefined }): ReactElement {
  const leadingBenefit = feature && FEATURE_BENEFITS[feature];
  return (
    <Column role="list" gap="none">
      {leadingBenefit && <BenefitRow benefit={leadingBenefit} isHighlighted />}
      {BENEFITS.filter((benefit) => benefit !== leadingBenefit).map((benefit) => (
        <BenefitRow key={benefit} benefit={benefit} />
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { marginHorizontal: -ROW_PADDING, padding: ROW_PADDING, borderRadius: RADII.card },
  highlightedRow: {
    marginBottom: SPACING.tiny,
    padding: ROW_PADDING - BORDER_WIDTHS.regular,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: ACCENTS.pro,
    backgroundColor: colors.surface,
  },
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - ROW_PADDING,
    backgroundColor: colors.surfaceRaised,
  },
  highlightedTile: { backgroundColor: ACCENTS.pro },
}));
