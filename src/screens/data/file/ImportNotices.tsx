import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import type { ImportNotice } from '../../../engine/merge/importResult';
import { getImportedFile } from '../../../store/editor/dataImport';
import { RowNotice } from '../RowNotice';

/** A notice is resolved once its cell is edited or its row is deselected. */
function listUnresolvedNotices(dataSource: DataSource): ImportNotice[] {
  const data = getImportedFile(dataSource)?.data;
  if (!data) return [];
  const deselectedRows = new Set(dataSource.deselectedRows);
  return data.notices.filter(
    ({ rowIndex, columnIndex }) =>
      !deselectedRows.has(rowIndex) && dataSource.rows[rowIndex][columnIndex] === data.rows[rowIndex][columnIndex],
  );
}

/** The cells whose values the file did not hold, grouped by cause. */
export function ImportNotices({ dataSource }: { dataSource: DataSource }): ReactElement[] {
  const { t } = useTranslation();
  const notices = useMemo(() => listUnresolvedNotices(dataSource), [dataSource]);
  return [...new Set(notices.map((notice) => notice.code))].map((code) => {
    const cells = notices.filter((notice) => notice.code === code);
    return (
      <RowNotice
        key={code}
        tone="warning"
        message={t(`data.notices.${code}`, { count: cells.length })}
        cells={cells}
        getLabel={(cell) => cell.cellAddress}
      />
    );
  });
}
