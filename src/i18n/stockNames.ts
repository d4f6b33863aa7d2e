import type { TFunction } from 'i18next';
import { findStockMedia } from '../engine/document/customStock';
import type { Stock } from '../engine/document/schema';
import { getCellCount } from '../engine/export/imposition';

/** `A4`, `Letter`, `Roll`, or `Sheet` for any other page size. */
export function getMediaName(t: TFunction, stock: Stock): string {
  return t(`newLabel.media.${findStockMedia(stock) ?? 'sheet'}`);
}

/** `Avery L7160`, or the media name of a custom stock. */
export function getStockName(t: TFunction, stock: Stock): string {
  return `${stock.maker} ${stock.code}`.trim() || getMediaName(t, stock);
}

/** `21 per sheet` or `On a roll`. */
export function describeStockCapacity(t: TFunction, stock: Stock): string {
  if (stock.kind === 'roll') return t('newLabel.stock.onRoll');
  return t('newLabel.stock.perSheet', { total: getCellCount(stock) });
}
