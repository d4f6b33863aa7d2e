import type { TFunction } from 'i18next';
import { STOCKS, type BuiltInStock } from '../../catalog/stocks';
import { findStockMedia, type MediaId, type PaperId } from '../../engine/document/customStock';
import { convertToUnit } from '../../engine/geometry/units';
import { doesTextMatchQuery } from '../../i18n/search';
import { describeStockCapacity } from '../../i18n/stockNames';

const INCH_DENOMINATORS = [2, 3, 4, 8];
const INCH_TOLERANCE = 0.001;

export interface StockGroup {
  media: MediaId;
  stocks: BuiltInStock[];
}

/** Returns `2-5/8`, as American packets print it, or an empty string when `inches` has no such fraction. */
function formatInchFraction(inches: number): string {
  const wholeInches = Math.floor(inches + INCH_TOLERANCE);
  const remainder = inches - wholeInches;
  const denominator = INCH_DENOMINATORS.find(
    (candidate) => Math.abs(Math.round(remainder * candidate) / candidate - remainder) < INCH_TOLERANCE,
  );
  if (denominator === undefined || remainder < INCH_TOLERANCE) return '';
  return `${wholeInches}-${Math.round(remainder * denominator)}/${denominator}"`;
}

function listLengthTerms(millimeters: number): string[] {
  const inches = convertToUnit(millimeters, 'in');
  const millimeterTerms = [1, 10, 100].map((precision) => `${Math.round(millimeters * precision) / precision}mm`);
  const roundedInches = Math.round(inches * 100) / 100;
  return [...millimeterTerms, `${roundedInches}in`, `${roundedInches}"`, inches.toFixed(3), formatInchFraction(inches)];
}

function getSearchText(t: TFunction, stock: BuiltInStock, media: MediaId): string {
  const { maker, code, alternateCode, dieShape, labelW, labelH } = stock;
  const names = [t(`newLabel.stock.groups.${media}`), t(`newLabel.shape.${dieShape}`), describeStockCapacity(t, stock)];
  return [maker, code, alternateCode, ...names, ...listLengthTerms(labelW), 'x ×', ...listLengthTerms(labelH)].join(
    ' ',
  );
}

/** Returns the sheets of the region's `paper` first, then the rolls, then the other sheets. */
export function listStockGroups(paper: PaperId): StockGroup[] {
  const mediaOrder: MediaId[] = [paper, 'roll', paper === 'a4' ? 'letter' : 'a4'];
  return mediaOrder.map((media) => ({ media, stocks: STOCKS.filter((stock) => findStockMedia(stock) === media) }));
}

/** Matches the maker, code, paper, shape and size in either unit. Groups without a match are left out. */
export function searchStocks(t: TFunction, paper: PaperId, query: string): StockGroup[] {
  return listStockGroups(paper)
    .map(({ media, stocks }) => ({
      media,
      stocks: stocks.filter((stock) => doesTextMatchQuery(getSearchText(t, stock, media), query)),
    }))
    .filter(({ stocks }) => stocks.length > 0);
}
