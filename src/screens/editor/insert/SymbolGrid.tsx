import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isHazardSymbol } from '../../../catalog/symbols/hazardPictograms';
import type { SymbolId } from '../../../catalog/symbols/symbolIds';
import { getSymbolVector } from '../../../catalog/symbols/symbolVectors';
import { OptionTile } from '../../../components/OptionTile';
import type { Vector } from '../../../engine/document/elementSchema';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { ICON_SIZES, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';

interface SymbolGridProps {
  symbolIds: readonly SymbolId[];
  onSelect: (vector: Vector, name: string) => void;
}

/** Hazard pictograms have long names, which must not be cut off. */
const CELL_WIDTHS = {
  phone: { regular: '33.3%', hazard: '49.9%' },
  tablet: { regular: '19.9%', hazard: '33.3%' },
} as const;

const SymbolPicture = memo(function SymbolPicture({ symbolId }: { symbolId: SymbolId }): ReactElement {
  const { colors } = useTheme();
  const { width, height, paths } = getSymbolVector(symbolId);
  return (
    <Svg width={ICON_SIZES.huge} height={ICON_SIZES.huge} viewBox={`0 0 ${width} ${height}`}>
      {paths.map(({ data, color, fillRule }, index) => (
        <Path key={index} d={data} fill={color ?? colors.text} fillRule={fillRule} />
      ))}
    </Svg>
  );
});

export function SymbolGrid({ symbolIds, onSelect }: SymbolGridProps): ReactElement {
  const { t } = useTranslation();
  const cellWidths = CELL_WIDTHS[useIsTablet() ? 'tablet' : 'phone'];
  const width = symbolIds.some(isHazardSymbol) ? cellWidths.hazard : cellWidths.regular;
  return (
    <View style={styles.grid}>
      {symbolIds.map((symbolId) => {
        const name = t(`symbols.names.${symbolId}`);
        return (
          <View key={symbolId} style={[styles.cell, { width }]}>
            <OptionTile title={name} onPress={() => onSelect(getSymbolVector(symbolId), name)} style={styles.tile}>
              <SymbolPicture symbolId={symbolId} />
            </OptionTile>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { padding: SPACING.tiny },
  tile: { flexGrow: 1, justifyContent: 'flex-start' },
});
