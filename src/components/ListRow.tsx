import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { ProLock, useLockHint } from './ProLock';
import { Column, Row } from './Stack';
import { useControlBackground } from './Surface';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: keyof Palette;
  isLocked?: boolean;
  /** Drops the horizontal padding, for a row outside a `RowGroup`. */
  isFlush?: boolean;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  onPress?: () => void;
  /** Makes the row one option of a group. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Trailing content, in place of the chevron. */
  children?: ReactNode;
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function IconTile({ icon, color }: { icon: IconName; color?: keyof Palette }): ReactElement {
  return (
    <View style={[styles.iconTile, useControlBackground()]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

function RowContent({ title, subtitle, icon, color, isLocked, value }: ListRowProps): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} color={color} />}
      <Column grow gap="none">
        <Row gap="none" style={styles.titleLine}>
          <AppText variant="row" color={color} style={styles.text}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
              {value}
            </AppText>
          ) : null}
        </Row>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {isLocked && <ProLock />}
    </>
  );
}

export function ListRow({
  value,
  onPress,
  isSelected,
  isDisabled,
  children,
  ...contentProps
}: ListRowProps): ReactElement {
  const lockHint = useLockHint(contentProps.isLocked);
  const rowStyle = [styles.row, contentProps.isFlush && styles.flush];
  const isOption = isSelected !== undefined;
  const content = (
    <>
      <RowContent {...contentProps} value={value} />
      {children}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;

  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      accessibilityHint={lockHint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
      {isSelected && <Icon name="checkmark-circle" color="selection" />}
      {!isOption && children === undefined && <Icon name="chevron-forward" size="small" color="textSecondary" />}
    </Touchable>
  );
}

export const ToggleRow = memoizeControl(
  'onChange',
  function ToggleRow({ value, onChange, ...contentProps }: ToggleRowProps): ReactElement {
    return (
      <Touchable
        role="switch"
        aria-label={contentProps.title}
        aria-checked={value}
        accessibilityHint={useLockHint(contentProps.isLocked) ?? contentProps.subtitle}
        onPress={() => onChange(!value)}
        style={[styles.row, contentProps.isFlush && styles.flush]}
      >
        <RowContent {...contentProps} />
        <SwitchIndicator isOn={value} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  flush: { minHeight: 48, paddingHorizontal: 0, paddingVertical: SPACING.tiny },
  iconTile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.small },
  // A value that does not fit beside the title moves under it.
  titleLine: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.gap },
  text: { flexShrink: 1, minWidth: 0 },
});
