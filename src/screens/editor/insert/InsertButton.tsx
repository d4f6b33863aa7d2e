import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ELEMENT_ICONS } from '../../../components/elementIcons';
import { Icon } from '../../../components/Icon';
import { ProLock, useLockHint } from '../../../components/ProLock';
import { useControlBackground } from '../../../components/Surface';
import { Touchable } from '../../../components/Touchable';
import type { ElementType } from '../../../engine/document/elementSchema';
import { BORDER_WIDTHS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { createStyleHook, useTheme } from '../../../theme/ThemeProvider';
import { useIsNarrowWindow } from '../useIsNarrowWindow';

const TILE_WIDTH = 50;

interface InsertButtonProps {
  type: ElementType;
  onPress: () => void;
  isBusy?: boolean;
  isLocked?: boolean;
}

export function InsertButton({ type, onPress, isBusy, isLocked }: InsertButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`layers.insert.${type}`);
  return (
    <Touchable
      role="button"
      aria-label={title}
      aria-busy={isBusy}
      accessibilityHint={useLockHint(isLocked) ?? t('layers.insert.title')}
      onPress={isBusy ? undefined : onPress}
      style={styles.button}
    >
      <View style={[styles.tile, useIsNarrowWindow() && styles.narrowTile, useControlBackground()]}>
        {isBusy ? <ActivityIndicator color={colors.selection} /> : <Icon name={ELEMENT_ICONS[type]} size="large" />}
        {isLocked && <ProLock style={styles.lock} />}
      </View>
      <AppText variant="tile" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // A long title widens its button at the cost of the gaps.
  button: { minWidth: TILE_WIDTH + 2, flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: TILE_WIDTH,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  narrowTile: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  lock: { position: 'absolute', top: -SPACING.tiny, right: -SPACING.tiny },
}));
