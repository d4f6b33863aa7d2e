import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ScreenBody } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { getFieldColumns } from '../../../engine/merge/fields';
import { getQuantityColumnIndex } from '../../../engine/merge/quantities';
import { getUsedFields } from '../../../engine/merge/tokens';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppSelector } from '../../../store/hooks';
import { LabelStage } from '../LabelStage';
import { CellField } from './CellField';
import { useRowCheck } from './useRowCheck';
import { useRowDraft } from './useRowDraft';

/** A file can have hundreds of columns, and each field is a native input. */
const INITIAL_UNUSED_COLUMN_LIMIT = 20;

/** The header and body of the screen that edits one row. Save is in the header, where the keyboard cannot cover it. */
export function RowEditor({ dataSource, rowIndex }: { dataSource: DataSource; rowIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { elements } = useAppSelector(selectDocument);
  const draft = useRowDraft(dataSource, rowIndex);
  const { label, problems } = useRowCheck(draft.draftSource, rowIndex);
  const [unusedColumnLimit, setUnusedColumnLimit] = useState(INITIAL_UNUSED_COLUMN_LIMIT);

  const columnIndexes = dataSource.headers.map((_, columnIndex) => columnIndex);
  const usedColumnSet = new Set([
    ...getFieldColumns(dataSource, getUsedFields(elements)),
    getQuantityColumnIndex(dataSource),
  ]);
  const usedColumns = columnIndexes.filter((columnIndex) => usedColumnSet.has(columnIndex));
  const unusedColumns = columnIndexes.filter((columnIndex) => !usedColumnSet.has(columnIndex));
  const firstErrorColumn = usedColumns.find((columnIndex) => problems.get(columnIndex)?.severity === 'error');

  const renderField = (columnIndex: number): ReactElement => (
    <CellField
      key={columnIndex}
      header={dataSource.headers[columnIndex]}
      value={draft.cells[columnIndex]}
      problem={problems.get(columnIndex)}
      autoFocus={columnIndex === firstErrorColumn}
      onChange={(value) => draft.changeCell(columnIndex, value)}
    />
  );

  return (
    <>
      <ScreenHeader title={t('data.rows.name', { number: rowIndex + 1 })} exit="back">
        <Button isCompact title={t('common.save')} onPress={draft.saveAndExit} />
      </ScreenHeader>
      <ScreenBody>
        <LabelStage label={label} />
        {usedColumns.length > 0 && <Section title={t('data.row.usedColumns')}>{usedColumns.map(renderField)}</Section>}
        {unusedColumns.length > 0 && (
          <Section title={t('data.row.unusedColumns')}>
            {unusedColumns.slice(0, unusedColumnLimit).map(renderField)}
          </Section>
        )}
        {unusedColumns.length > unusedColumnLimit && (
          <Button
            variant="secondary"
            title={t('data.row.showMore')}
            onPress={() => setUnusedColumnLimit(2 * unusedColumnLimit)}
          />
        )}
      </ScreenBody>
      {draft.isExitPending && (
        <Dialog
          title={t('data.row.unsaved')}
          actions={[
            { title: t('common.save'), onPress: draft.saveAndExit },
            { title: t('data.row.discard'), variant: 'secondary', onPress: draft.discardAndExit },
          ]}
          dismissTitle={t('data.row.keepEditing')}
          onClose={draft.cancelExit}
        />
      )}
    </>
  );
}
