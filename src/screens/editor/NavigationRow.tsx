import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, useFontScale } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { memoizeControl } from '../../components/memoizeControl';
import { ProLock, useLockHint } from '../../components/ProLock';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useProGate } from '../../hooks/useProGate';
import { getAccentTint } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../theme/metrics';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** At the default font size. In a narrower window, the icons give their space to the titles. */
const MIN_WIDTH_WITH_ICONS = 350;

interface NavigationButtonProps {
  title: string;
  icon: IconName;
  onPress: () => void;
  isLocked?: boolean;
  isExpanded?: boolean;
}

interface NavigationRowProps {
  isLayersOpen: boolean;
  onToggleLayers: () => void;
}

function NavigationButton({ title, icon, onPress, isLocked, isExpanded }: NavigationButtonProps): ReactElement {
  const hasIcon = useWindowDimensions().width / useFontScale('button') >= MIN_WIDTH_WITH_ICONS;
  return (
    <Touchable
      role="button"
      aria-label={title}
      aria-expanded={isExpanded}
      accessibilityHint={useLockHint(isLocked)}
      onPress={onPress}
    >
      <Row style={[styles.face, useIsNarrowWindow() && styles.narrowFace, isExpanded && styles.expandedFace]}>
        {hasIcon && <Icon name={icon} size="small" color={isExpanded ? 'selection' : 'textSecondary'} />}
        <AppText variant="button" color={isExpanded ? 'selection' : 'text'}>
          {title}
        </AppText>
        {isLocked && <ProLock />}
      </Row>
    </Touchable>
  );
}

/** It scrolls only when large system text makes it wider than the window. */
export const NavigationRow = memoizeControl(
  'onToggleLayers',
  function NavigationRow({ isLayersOpen, onToggleLayers }: NavigationRowProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isLocked, runIfUnlocked } = useProGate();
    return (
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        <NavigationButton
          title={t('editor.data')}
          icon="server-outline"
          isLocked={isLocked('data')}
          onPress={() => runIfUnlocked('data', () => navigation.navigate('Data'))}
        />
        <NavigationButton
          title={t('editor.layout')}
          icon="apps-outline"
          onPress={() => navigation.navigate('Layout')}
        />
        <NavigationButton
          title={t('editor.preview')}
          icon="eye-outline"
          onPress={() => navigation.navigate('Preview')}
        />
        <NavigationButton
          title={t('editor.layers')}
          icon="layers-outline"
          isExpanded={isLayersOpen}
          onPress={onToggleLayers}
        />
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  face: { minHeight: 32, gap: 6, paddingHorizontal: SPACING.small, borderRadius: RADII.round },
  narrowFace: { gap: SPACING.tiny, paddingHorizontal: 6 },
  expandedFace: { backgroundColor: getAccentTint('selection') },
});
