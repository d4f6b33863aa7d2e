import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionTile } from '../../../components/OptionTile';
import { SPACING } from '../../../theme/metrics';
import { useIsNarrowWindow } from '../useIsNarrowWindow';

interface GridTileProps {
  title: string;
  onPress: () => void;
  /** The picture above the title. */
  children: ReactNode;
}

export function GridTile(props: GridTileProps): ReactElement {
  return (
    <View style={[styles.cell, useIsNarrowWindow() && styles.wideCell]}>
      <OptionTile {...props} style={styles.tile} />
    </View>
  );
}

/** Wraps `GridTile`s in equal columns. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { width: '24.99%', padding: SPACING.tiny },
  wideCell: { width: '33.33%' },
  tile: { flexGrow: 1, justifyContent: 'flex-start' },
});
