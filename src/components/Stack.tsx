import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap = 'gap', grow, style, ...viewProps }: StackProps): ReactElement {
  // A flattened view has no native children, so Android would have no change to announce.
  const collapsable = viewProps['aria-live'] ? false : undefined;
  return (
    <View
      collapsable={collapsable}
      {...viewProps}
      style={[gap !== 'none' && { gap: SPACING[gap] }, grow && styles.grow, style]}
    />
  );
}

export function Row({ style, ...stackProps }: StackProps): ReactElement {
  return <Column {...stackProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
