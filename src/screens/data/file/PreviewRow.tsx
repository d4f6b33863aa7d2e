import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { getAccentTint } from '../../../theme/colors';
import { BORDER_WIDTHS } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { MAX_FONT_SCALES } from '../../../theme/typography';
import { getCellExcerpt, summarizeCells } from '../cellText';
import { COLUMN_GAP, type PreviewColumn } from './previewColumns';

export interface PreviewGrid {
  /** The columns near the viewport. */
  columns: readonly PreviewColumn[];
  rowNumberWidth: number;
  rowHeight: number;
}

interface PreviewRowProps {
  grid: PreviewGrid;
  cells: readonly string[];
  /** Null for the header. */
  rowIndex: number | null;
  isCurrent?: boolean;
  isDeselected?: boolean;
}

export const MAX_PREVIEW_FONT_SCALE = MAX_FONT_SCALES.mono;

export const PreviewRow = memo(function PreviewRow({
  grid,
  cells,
  rowIndex,
  isCurrent,
  isDeselected,
}: PreviewRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isHeader = rowIndex === null;
  const rowName = isHeader ? '' : t('data.rows.name', { number: rowIndex + 1 });
  const description = [
    rowName,
    isDeselected ? t('data.record.skipped') : '',
    ...grid.columns.map(({ index }) => cells[index]),
  ];

  return (
    <View
      accessible
      role="row"
      aria-label={summarizeCells(description)}
      aria-selected={isCurrent}
      style={[styles.row, { height: grid.rowHeight }, isHeader && styles.header, isCurrent && styles.current]}
    >
      <AppText
        variant="monoSmall"
        color="textSecondary"
        align="center"
        style={{ width: grid.rowNumberWidth, marginRight: grid.columns[0]?.left }}
      >
        {isHeader ? '#' : rowIndex + 1}
      </AppText>
      {grid.columns.map(({ index, width, isNumeric }) => (
        <AppText
          key={index}
          variant={isHeader || isNumeric ? 'mono' : 'caption'}
          color={isDeselected ? 'textSecondary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PREVIEW_FONT_SCALE}
          style={[
            styles.cell,
            { width },
            isCurrent && !isNumeric && styles.currentCell,
            isDeselected && styles.deselectedCell,
          ]}
        >
          {getCellExcerpt(cells[index])}
        </AppText>
      ))}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: BORDER_WIDTHS.regular,
    borderBottomColor: colors.border,
  },
  header: { backgroundColor: colors.surfaceRaised },
  current: { backgroundColor: getAccentTint('selection') },
  cell: { paddingRight: COLUMN_GAP / 2 },
  currentCell: { fontWeight: '600' },
  deselectedCell: { textDecorationLine: 'line-through' },
}));
