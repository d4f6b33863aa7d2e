import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { AppText, FontScaleLimit } from '../../components/AppText';
import { ExitButton } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { TemplateCollage } from '../../components/TemplateCollage';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { ACCENTS } from '../../theme/colors';
import { BORDER_WIDTHS, MAX_CONTENT_WIDTH, RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/ThemeProvider';
import { BenefitList } from './BenefitList';
import { PurchaseControls } from './PurchaseControls';
import { UnlockConfirmation } from './UnlockConfirmation';

const CURVE_HEIGHT = 56;
const MAX_TEXT_WIDTH = 440;

function Hero(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.heroBackground}>
        <View style={styles.heroFill} />
        <Svg width="100%" height={CURVE_HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d="M0 0H100V2Q78 100 50 100T0 2Z" fill={colors.surfaceRaised} />
        </Svg>
      </View>
      <TemplateCollage layout="paywall" />
    </View>
  );
}

/** The product's name is the same in every language. */
function Wordmark(): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible role="heading" gap="small" style={styles.wordmark}>
      <AppText variant="largeTitle">Peelpress</AppText>
      <View style={styles.proTag}>
        <AppText variant="title" color="onAccent">
          Pro
        </AppText>
      </View>
    </Row>
  );
}

export function PaywallScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const feature = useRoute<ScreenProps<'Paywall'>['route']>().params?.feature;
  const isPro = useAppSelector(selectIsPro);
  const [wasProOnOpen] = useState(isPro);
  const isTablet = useIsTablet();

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={[styles.exit, { top: insets.top + SPACING.tiny }]}>
        <ExitButton exit="close" />
      </View>
      <ScrollView bounces={false} contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}>
        <Hero />
        <Column gap="small" style={[styles.column, styles.pitch, isTablet && styles.tabletPitch]}>
          <Wordmark />
          <AppText color={feature ? 'text' : 'textSecondary'} align="center">
            {t(feature ? `paywall.leads.${feature}` : 'paywall.tagline')}
          </AppText>
        </Column>
        <View style={styles.column}>
          <BenefitList feature={feature} />
        </View>
      </ScrollView>
      <Surface style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.tiny) }]}>
        <View style={styles.column}>
          <FontScaleLimit area="panel">
            {isPro ? <UnlockConfirmation isNewlyUnlocked={!wasProOnOpen} /> : <PurchaseControls />}
          </FontScaleLimit>
        </View>
      </Surface>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.surfaceRaised },
  exit: { position: 'absolute', right: SPACING.screen, zIndex: 1 },
  content: { flexGrow: 1, paddingBottom: SPACING.medium },
  tabletContent: { paddingBottom: 2 * SPACING.large },
  column: { width: '100%', maxWidth: MAX_TEXT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.screen },
  hero: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACING.tiny },
  heroBackground: { position: 'absolute', top: 0, left: 0, right: 0, bottom: SPACING.screen },
  // Overlaps the curve, so that pixel rounding leaves no seam.
  heroFill: { flex: 1, marginBottom: -1, backgroundColor: colors.surfaceRaised },
  pitch: { paddingTop: SPACING.tiny, paddingBottom: SPACING.medium },
  tabletPitch: { paddingTop: SPACING.large, paddingBottom: SPACING.large },
  wordmark: { justifyContent: 'center' },
  proTag: {
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.small,
    backgroundColor: ACCENTS.pro,
    transform: [{ rotate: '-4deg' }],
  },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: SPACING.medium,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    boxShadow: SHADOWS.floating,
  },
}));
