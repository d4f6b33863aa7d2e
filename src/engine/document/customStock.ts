import type { Size } from '../geometry/box';
import { CUSTOM_STOCK_ID, type Stock } from './schema';

export const PAPER_SIZES = { a4: { w: 210, h: 297 }, letter: { w: 215.9, h: 279.4 } } as const;
export type PaperId = keyof typeof PAPER_SIZES;

export const PAPER_IDS = ['a4', 'letter'] as const;
export const MEDIA_IDS = [...PAPER_IDS, 'roll'] as const;
export type MediaId = (typeof MEDIA_IDS)[number];

/** Clears the unprintable edge of common office printers. */
const MIN_PAGE_MARGIN = 6.5;
/** Holds the default bleed of two neighbouring labels. */
const GUTTER = 3;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'VE'];

export function getRegionalPaper(regionCode: string | null): PaperId {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}

/** Returns undefined for a sheet that is neither A4 nor Letter. */
export function findStockMedia(stock: Stock): MediaId | undefined {
  if (stock.kind === 'roll') return 'roll';
  return PAPER_IDS.find((id) => PAPER_SIZES[id].w === stock.pageW && PAPER_SIZES[id].h === stock.pageH);
}

export function createRollStock({ w, h }: Size): Stock {
  return {
    id: CUSTOM_STOCK_ID,
    maker: '',
    code: '',
    kind: 'roll',
    pageW: w,
    pageH: h,
    labelW: w,
    labelH: h,
    cols: 1,
    rows: 1,
    marginTop: 0,
    marginLeft: 0,
    pitchX: w,
    pitchY: h,
    cornerRadius: 0,
    cutLines: false,
  };
}

function layoutAxis(pageLength: number, labelLength: number): { count: number; pitch: number; margin: number } {
  const pitch = labelLength + GUTTER;
  const count = Math.max(1, Math.floor((pageLength - 2 * MIN_PAGE_MARGIN + GUTTER) / pitch));
  return { count, pitch, margin: Math.max(0, (pageLength - count * pitch + GUTTER) / 2) };
}

function doesSizeFit(label: Size, page: Size): boolean {
  return label.w <= page.w && label.h <= page.h;
}

/** Returns the size of the label's cell on `paper`, rotated when it fits only that way, or undefined when it never fits. */
export function findCellSize({ w, h }: Size, paper: PaperId): Size | undefined {
  return [
    { w, h },
    { w: h, h: w },
  ].find((size) => doesSizeFit(size, PAPER_SIZES[paper]));
}

/** Centres as many labels as fit on the page of `stock`. */
export function applyAutomaticGrid(stock: Stock): Stock {
  const horizontal = layoutAxis(stock.pageW, stock.labelW);
  const vertical = layoutAxis(stock.pageH, stock.labelH);
  return {
    ...stock,
    cols: horizontal.count,
    rows: vertical.count,
    marginLeft: horizontal.margin,
    marginTop: vertical.margin,
    pitchX: horizontal.pitch,
    pitchY: vertical.pitch,
  };
}

/** Returns the automatic grid on `paper`. A label larger than `paper` gets a page of its own size. */
export function createSheetStock(label: Size, paper: PaperId): Stock {
  const cell = findCellSize(label, paper);
  const page = cell ? PAPER_SIZES[paper] : label;
  return applyAutomaticGrid({ ...createRollStock(cell ?? label), kind: 'sheet', pageW: page.w, pageH: page.h });
}
