import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { LabelView } from '../../components/LabelView';
import { Row } from '../../components/Stack';
import type { RenderedLabel } from '../../hooks/useRenderedLabel';
import { ACCENTS, applyOpacity, getAccentTint } from '../../theme/colors';
import { BORDER_WIDTHS, RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';

/** The width of the first cell of each row, header first. */
const CELL_WIDTHS = [22, 38, 30, 40, 26];
const HIGHLIGHTED_ROW_INDEX = 2;
const LABEL_SIZE = { w: 132, h: 104 };
const LABEL_TRANSFORMS = [
  [{ translateY: -24 }, { translateX: 8 }, { rotate: '8deg' }],
  [{ rotate: '-5deg' }],
  [{ translateY: 24 }, { translateX: 4 }, { rotate: '3deg' }],
];

/** A spreadsheet that becomes a stack of the open label. */
export function MergePicture({ label }: { label: RenderedLabel | null }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.picture}>
      <View style={styles.sheet}>
        {CELL_WIDTHS.map((width, rowIndex) => {
          const isHighlighted = rowIndex === HIGHLIGHTED_ROW_INDEX;
          const cellStyle = [styles.cell, isHighlighted && styles.highlightedCell];
          return (
            <Row
              key={rowIndex}
              gap="small"
              style={[styles.row, rowIndex === 0 && styles.header, isHighlighted && styles.highlightedRow]}
            >
              <View style={[cellStyle, styles.firstCell, { width }]} />
              <View style={cellStyle} />
              <View style={cellStyle} />
            </Row>
          );
        })}
      </View>
      <Icon name="arrow-forward" color="selection" />
      <View style={styles.stack}>
        {LABEL_TRANSFORMS.map((transform, index) => (
          <View key={index} style={[styles.label, { transform }]}>
            {label && <LabelView displayList={label.displayList} maxSize={LABEL_SIZE} />}
          </View>
        ))}
      </View>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picture: { marginBottom: SPACING.small },
  sheet: {
    width: 112,
    overflow: 'hidden',
    borderRadius: RADII.input,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '-4deg' }],
  },
  row: {
    height: 24,
    paddingHorizontal: SPACING.gap,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderTopColor: colors.border,
  },
  header: { borderTopWidth: 0, backgroundColor: colors.surfaceRaised },
  highlightedRow: { backgroundColor: getAccentTint('selection') },
  cell: { width: 16, height: 6, borderRadius: RADII.round, backgroundColor: applyOpacity(colors.text, 0.25) },
  firstCell: { marginRight: 'auto' },
  highlightedCell: { backgroundColor: ACCENTS.selection },
  stack: { width: LABEL_SIZE.w + SPACING.gap, height: 164, alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute' },
}));
