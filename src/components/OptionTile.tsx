import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getAccentTint } from '../theme/colors';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ProLock, useLockHint } from './ProLock';
import { useControlBackground } from './Surface';
import { Touchable } from './Touchable';

interface OptionTileProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
  /** Makes the tile one option of a group. Without it, the tile is a button. */
  isSelected?: boolean;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The picture above the title. */
  children: ReactNode;
}

export function OptionTile({
  title,
  subtitle,
  onPress,
  isSelected,
  isLocked,
  style,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={useLockHint(isLocked) ?? subtitle}
      onPress={() => onPress()}
      style={[styles.tile, useControlBackground(), isSelected && styles.selected, style]}
    >
      {children}
      <AppText variant="tile" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="monoSmall" color="textSecondary" align="center" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
      {isLocked && <ProLock style={styles.lock} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    minHeight: 76,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.selected,
    borderColor: colors.border,
  },
  selected: { backgroundColor: getAccentTint('selection'), borderColor: colors.selection },
  title: { marginTop: SPACING.small },
  lock: { position: 'absolute', top: 5, right: 5 },
}));
