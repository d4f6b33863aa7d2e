import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TAB_LIST_PROPS } from '../components/tabListProps';
import { Touchable } from '../components/Touchable';
import { ACCENTS, applyOpacity, getAccentTint } from '../theme/colors';
import { BORDER_WIDTHS, RADII, SHADOWS, SPACING } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/ThemeProvider';

export const TABS = [
  { name: 'Library', titleKey: 'common.tabs.library', icon: 'albums' },
  { name: 'Templates', titleKey: 'common.tabs.templates', icon: 'grid' },
  { name: 'Scan', titleKey: 'common.tabs.scan', icon: 'scan' },
  { name: 'Settings', titleKey: 'common.tabs.settings', icon: 'settings' },
] as const;

const SIDE_MARGIN = 16;
const MAX_BAR_WIDTH = 440;
/** expo-blur draws no blur on Android by default, so the bar is nearly opaque there. */
const TINT_OPACITY = Platform.OS === 'android' ? 0.96 : 0.82;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const width = Math.min(useWindowDimensions().width - 2 * SIDE_MARGIN, MAX_BAR_WIDTH);
  const bottom = Math.max(insets.bottom, SPACING.gap);
  const tabWidth = (width - 2 * SPACING.tiny) / TABS.length;
  const capsuleOffset = state.index * tabWidth;
  const capsulePosition = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(capsuleOffset) }] }));

  function openTab(tabIndex: number): void {
    const route = state.routes[tabIndex];
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      {...TAB_LIST_PROPS}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height + bottom)}
      style={[styles.bar, { width, bottom }]}
    >
      <BlurView intensity={60} tint={scheme} style={styles.blur} />
      <View style={styles.tint} />
      <Animated.View style={[styles.capsule, { width: tabWidth }, capsulePosition]} />
      {TABS.map(({ name, titleKey, icon }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'selection' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(tabIndex)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <AppText variant="monoSmall" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(titleKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    padding: SPACING.tiny,
    borderRadius: RADII.tabBar,
    boxShadow: SHADOWS.floating,
  },
  blur: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: RADII.tabBar },
  tint: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.tabBar,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.surface, TINT_OPACITY),
  },
  capsule: {
    position: 'absolute',
    top: SPACING.tiny,
    bottom: SPACING.tiny,
    left: SPACING.tiny,
    borderRadius: RADII.sheet,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: applyOpacity(ACCENTS.selection, 0.4),
    backgroundColor: getAccentTint('selection'),
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', gap: 2 },
}));
