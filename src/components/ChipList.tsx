import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

export const CHIP_GAP = 6;

/** A horizontal list of chips. There can be thousands, so only those near the viewport are mounted. */
export function ChipList<Item>({ contentContainerStyle, ...listProps }: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      {...listProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: CHIP_GAP } });
