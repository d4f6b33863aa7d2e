import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../../components/Card';
import { ToggleRow } from '../../../../components/ListRow';
import { SegmentedPicker } from '../../../../components/SegmentedPicker';
import type { TableElement } from '../../../../engine/document/elementSchema';
import { getVisibleStroke } from '../../../../engine/editing/styleEdits';
import { fitTableBox } from '../../../../engine/editing/tableEdits';
import { ControlRow } from '../controls/ControlRow';
import { FontSizeStepper } from '../controls/FontSizeStepper';
import { FontStrip } from '../controls/FontStrip';
import { LengthSlider } from '../controls/sliders';
import { useElementUpdate, type PanelProps } from '../panel';
import { CellGrid } from './CellGrid';
import { ColumnList } from './ColumnList';

const ROW_HEIGHT_MODES = ['auto', 'fixed'] as const;
const GRID_OPTIONS = ['all', 'rows', 'none'] as const;

export function TablePanel(props: PanelProps<TableElement>): ReactElement {
  const { element, context } = props;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);

  function updateTable(changes: Partial<TableElement>, interactionId?: number): void {
    applyChanges(fitTableBox({ ...element, ...changes }, context), interactionId);
  }

  function setGridLines(gridLines: (typeof GRID_OPTIONS)[number]): void {
    applyChanges(gridLines === 'none' ? { stroke: null } : { gridLines, stroke: getVisibleStroke(element) });
  }

  return (
    <>
      <CellGrid {...props} onChange={updateTable} />
      <ColumnList element={element} context={context} onChange={updateTable} />
      <ToggleRow
        isFlush
        title={t('inspector.table.headerRow')}
        value={element.headerRow}
        onChange={(headerRow) => updateTable({ headerRow })}
      />
      <ControlRow label={t('inspector.table.rowHeight')}>
        <SegmentedPicker
          label={t('inspector.table.rowHeight')}
          options={ROW_HEIGHT_MODES.map((value) => ({ value, label: t(`inspector.table.rowHeightModes.${value}`) }))}
          value={element.rowHeightMode}
          onChange={(rowHeightMode) => updateTable({ rowHeightMode })}
        />
      </ControlRow>
      <ControlRow label={t('inspector.table.grid')}>
        <SegmentedPicker
          label={t('inspector.table.grid')}
          options={GRID_OPTIONS.map((value) => ({ value, label: t(`inspector.table.gridOptions.${value}`) }))}
          value={element.stroke ? element.gridLines : 'none'}
          onChange={setGridLines}
        />
      </ControlRow>
      <Divider />
      <FontStrip value={element.font} onChange={(font) => updateTable({ font })} />
      <ControlRow label={t('inspector.text.size')}>
        <FontSizeStepper
          value={element.size}
          onChange={(size, interactionId) => updateTable({ size }, interactionId)}
        />
      </ControlRow>
      <LengthSlider
        label={t('inspector.table.cellPadding')}
        unit={context.document.unit}
        value={element.cellPadding}
        onChange={(cellPadding, interactionId) => updateTable({ cellPadding }, interactionId)}
        min={0}
        max={4}
      />
    </>
  );
}
