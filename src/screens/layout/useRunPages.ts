import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stock } from '../../engine/document/schema';
import type { ExportOptions } from '../../engine/export/exportOptions';
import type { ExportPlan } from '../../engine/export/exportPlan';
import { getCellCount, getPageCount } from '../../engine/export/imposition';
import { getDisplayStock, type RunLayout } from '../../engine/export/runLayout';

/** The sheets of a run, or the consecutive strips of a roll, and the one that is shown. */
export interface RunPages {
  layout: RunLayout;
  /** At least 1: a run that cannot be output shows one blank page. */
  pageCount: number;
  pageIndex: number;
  showPage(pageIndex: number): void;
  /** The number of a sheet, or that of the first label of a strip. */
  getPageNumber(pageIndex: number): number;
  getPageName(pageIndex: number): string;
}

export function useRunPages(stock: Stock, options: ExportOptions, plan: ExportPlan | null): RunPages {
  const { t } = useTranslation();
  const { skipCount, copyCount } = options;
  const layout = useMemo(
    () => ({ stock: getDisplayStock(stock), skipCount, copyCount, recordIndexes: plan?.recordIndexes ?? [] }),
    [stock, skipCount, copyCount, plan],
  );
  const [requestedPageIndex, showPage] = useState(0);
  const labelCount = plan?.labelCount ?? 1;
  const pageCount = getPageCount(layout.stock, skipCount, labelCount);
  const isRoll = stock.kind === 'roll';

  function getPageNumber(pageIndex: number): number {
    return pageIndex * (isRoll ? getCellCount(layout.stock) : 1) + 1;
  }

  function getPageName(pageIndex: number): string {
    return t(`layout.page.${stock.kind}.name`, {
      number: getPageNumber(pageIndex),
      total: isRoll ? labelCount : pageCount,
    });
  }

  return {
    layout,
    pageCount,
    pageIndex: Math.min(requestedPageIndex, pageCount - 1),
    showPage,
    getPageNumber,
    getPageName,
  };
}
