import type { TFunction } from 'i18next';
import { STOCKS, type BuiltInStock } from '../../catalog/stocks';
import { findStockMedia, type MediaId, type PaperId } from '../../engine/document/customStock';
import type { Unit } from '../../engine/document/schema';
import { convertToUnit, parseLength, parseNumber } from '../../engine/geometry/units';
import { doesTextMatchQuery } from '../../i18n/search';
import { describeStockCapacity } from '../../i18n/stockNames';

const UNITS: readonly Unit[] = ['mm', 'in'];
/** Millimetres. Packets often round a size to whole millimetres. */
const SIZE_TOLERANCE = 0.5;

interface StockGroup {
  media: MediaId;
  stocks: BuiltInStock[];
}

/** Whether `query` is one side of the label, or both in either order, such as `60 mm` or `1" x 2-5/8"`. */
function doesSizeMatch({ labelW, labelH }: BuiltInStock, query: string): boolean {
  function areSidesEqual(sides: number[], unit: Unit): boolean {
    return query.split(/[x×*]/i).every((text, index) => {
      const length = parseLength(text, unit);
      return length !== null && Math.abs(length - sides[index]) <= SIZE_TOLERANCE;
    });
  }
  return UNITS.some((unit) => areSidesEqual([labelW, labelH], unit) || areSidesEqual([labelH, labelW], unit));
}

function getSearchText(t: TFunction, stock: BuiltInStock, media: MediaId): string {
  const { maker, code, alternateCode, dieShape, labelW, labelH } = stock;
  const names = [t(`newLabel.stock.groups.${media}`), t(`newLabel.shape.${dieShape}`), describeStockCapacity(t, stock)];
  const sizes = UNITS.map((unit) =>
    [labelW, labelH].map((side) => convertToUnit(side, unit).toFixed(2) + unit).join(' x '),
  );
  return [maker, code, alternateCode, ...names, ...sizes].join(' ');
}

/** Returns the sheets of the region's `paper` first, then the rolls, then the other sheets. */
export function listStockGroups(paper: PaperId): StockGroup[] {
  const mediaOrder: MediaId[] = [paper, 'roll', paper === 'a4' ? 'letter' : 'a4'];
  return mediaOrder.map((media) => ({ media, stocks: STOCKS.filter((stock) => findStockMedia(stock) === media) }));
}

/** Matches the maker, code, paper, shape and size in either unit. Groups without a match are left out. */
export function searchStocks(t: TFunction, paper: PaperId, query: string): StockGroup[] {
  // As words, the digits of `2 x 4` occur in nearly every stock. A single number may also be part of a code.
  const isSizeQuery = parseNumber(query) === null && STOCKS.some((stock) => doesSizeMatch(stock, query));

  function doesStockMatch(stock: BuiltInStock, media: MediaId): boolean {
    return doesSizeMatch(stock, query) || (!isSizeQuery && doesTextMatchQuery(getSearchText(t, stock, media), query));
  }

  return listStockGroups(paper)
    .map(({ media, stocks }) => ({ media, stocks: stocks.filter((stock) => doesStockMatch(stock, media)) }))
    .filter(({ stocks }) => stocks.length > 0);
}
