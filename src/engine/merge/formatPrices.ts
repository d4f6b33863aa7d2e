import { memoizeByValue } from '../boundedCache';
import type { DataSource } from '../document/dataSourceSchema';
import { LIMITS } from '../limits';
import { updateColumn } from './dataSourceEdits';
import { parsePrice, type DecimalSeparator, type ParsedPrice } from './parsePrice';
import { roundHalfUp } from './roundHalfUp';

export interface PriceFormat {
  /** A BCP 47 tag, such as `de-DE`. */
  locale: string;
  /** An ISO 4217 code, such as `EUR`. */
  currency: string;
}

export interface SkippedPrice {
  code: 'notNumeric' | 'ambiguous' | 'otherCurrency';
  rowIndex: number;
}

interface ColumnContext {
  /** The ways to write the target currency, in upper case. */
  currencyUnits: string[];
  fractionDigitCount: number;
  /** The decimal separators that the column's unambiguous cells use. */
  decimalSeparators: Set<DecimalSeparator>;
}

const CURRENCY_SIGNS = /[$£¥₠-⃀円元]/g;
/** Units that people type and Intl does not produce. */
const CURRENCY_WORDS: Record<string, string[] | undefined> = { JPY: ['円'], CNY: ['元'], TWD: ['元'], EUR: ['EURO'] };
const SAMPLE_ROW_COUNT = 20;
/** The shortest GTIN has eight digits. */
const PLAIN_AMOUNT = /^\d{1,7}([.,]\d+)?$/;

function getCurrencyUnits({ locale, currency }: PriceFormat): string[] {
  const symbols = [locale, 'en'].flatMap(
    (tag) => parsePrice(new Intl.NumberFormat(tag, { style: 'currency', currency }).format(1))?.unit ?? [],
  );
  // The bare sign of a qualified symbol: `$` for `CA$`.
  const signs = symbols.flatMap((symbol) => symbol.match(CURRENCY_SIGNS) ?? []);
  return [currency, ...symbols, ...signs, ...(CURRENCY_WORDS[currency] ?? [])].map((unit) => unit.toUpperCase());
}

function findDecimalSeparators(prices: readonly (ParsedPrice | null)[]): Set<DecimalSeparator> {
  return new Set(
    prices.flatMap((price) => (price?.interpretations.length === 1 ? price.interpretations[0].decimalSeparator : [])),
  );
}

/**
 * `1,234` is either 1234 or 1.234. It is 1234 when the rest of the column uses only decimal points, or when the
 * currency has no fractions and no cell uses a decimal comma. Returns null otherwise.
 */
function resolveAmount({ interpretations }: ParsedPrice, context: ColumnContext): number | null {
  const [first, second = first] = interpretations;
  if (first.amount === second.amount) return first.amount;

  const [grouped, fractional] = Math.abs(first.amount) > Math.abs(second.amount) ? [first, second] : [second, first];
  if (context.decimalSeparators.has(fractional.decimalSeparator)) return null;
  const isGrouped = context.decimalSeparators.has(grouped.decimalSeparator) || context.fractionDigitCount === 0;
  return isGrouped ? grouped.amount : null;
}

function getAmount(price: ParsedPrice | null, context: ColumnContext): number | SkippedPrice['code'] {
  if (!price) return 'notNumeric';
  if (price.unit !== '' && !context.currencyUnits.includes(price.unit.toUpperCase())) {
    return price.unit.match(CURRENCY_SIGNS) || /^[A-Z]{3}$/.test(price.unit) ? 'otherCurrency' : 'notNumeric';
  }
  return resolveAmount(price, context) ?? 'ambiguous';
}

/**
 * Rewrites the cells of a column as prices, rounded to the currency's smallest unit. A cell whose amount is not
 * certain stays as it is and is listed in `skippedCells`. Blank cells stay blank.
 */
export function formatColumnAsPrice(
  dataSource: DataSource,
  columnIndex: number,
  format: PriceFormat,
): { dataSource: DataSource; skippedCells: SkippedPrice[] } {
  const numberFormat = new Intl.NumberFormat(format.locale, { style: 'currency', currency: format.currency });
  const fractionDigitCount = numberFormat.resolvedOptions().maximumFractionDigits ?? 2;
  // Prices repeat, and on a phone each `normalize` and `format` is a call into the platform.
  const parseCell = memoizeByValue(LIMITS.dataRowCount, parsePrice);
  const formatAmount = memoizeByValue(LIMITS.dataRowCount, (amount: number) =>
    numberFormat.format(roundHalfUp(amount, fractionDigitCount)),
  );
  const prices = dataSource.rows.map((row) => parseCell(row[columnIndex] ?? ''));
  const context: ColumnContext = {
    currencyUnits: getCurrencyUnits(format),
    fractionDigitCount,
    decimalSeparators: findDecimalSeparators(prices),
  };

  const skippedCells: SkippedPrice[] = [];
  const formattedDataSource = updateColumn(dataSource, columnIndex, (cell, rowIndex) => {
    const amount = getAmount(prices[rowIndex], context);
    if (typeof amount === 'number') return formatAmount(amount);
    if (cell.trim() !== '') skippedCells.push({ code: amount, rowIndex });
    return cell;
  });
  return { dataSource: formattedDataSource, skippedCells };
}

/** Returns whether one of the column's first cells is a plain number that could be a price. */
export function isPriceLikeColumn({ rows }: DataSource, columnIndex: number): boolean {
  return rows.slice(0, SAMPLE_ROW_COUNT).some((row) => PLAIN_AMOUNT.test(row[columnIndex] ?? ''));
}
