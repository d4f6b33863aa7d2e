import { memoizeByIdentity } from '../engine/boundedCache';
import { createDie } from '../engine/document/createDocument';
import { createRollStock, createSheetStock, PAPER_SIZES, type PaperId } from '../engine/document/customStock';
import type { Die, DieShape, LabelDocument, Stock } from '../engine/document/schema';
import type { Size } from '../engine/geometry/box';

export interface BuiltInStock extends Stock {
  dieShape: DieShape;
  /** The maker's code for the same stock in North America. */
  alternateCode?: string;
  /** Marks an address roll, which feeds in portrait but is designed in landscape. */
  isRotatedByDefault?: boolean;
}

type AxisPair = [horizontal: number, vertical: number];

interface SheetGeometry {
  label: AxisPair;
  grid: AxisPair;
  margin: AxisPair;
  pitch: AxisPair;
  cornerRadius: number;
}

function createStockIdentity(maker: string, code: string): Pick<Stock, 'id' | 'maker' | 'code'> {
  return { id: `${maker}-${code}`.toLowerCase(), maker, code };
}

function defineSheet(
  maker: string,
  code: string,
  paper: PaperId,
  dieShape: DieShape,
  geometry: SheetGeometry,
): BuiltInStock {
  const { label, grid, margin, pitch, cornerRadius } = geometry;
  return {
    ...createStockIdentity(maker, code),
    kind: 'sheet',
    pageW: PAPER_SIZES[paper].w,
    pageH: PAPER_SIZES[paper].h,
    labelW: label[0],
    labelH: label[1],
    cols: grid[0],
    rows: grid[1],
    marginLeft: margin[0],
    marginTop: margin[1],
    pitchX: pitch[0],
    pitchY: pitch[1],
    cornerRadius,
    cutLines: false,
    dieShape,
  };
}

function defineRoll(maker: string, code: string, size: Size, cornerRadius: number): BuiltInStock {
  return { ...createRollStock(size), ...createStockIdentity(maker, code), cornerRadius, dieShape: 'rounded' };
}

export const STOCKS: readonly BuiltInStock[] = [
  defineSheet('Avery', '5160', 'letter', 'rounded', {
    label: [66.675, 25.4],
    grid: [3, 10],
    margin: [4.7625, 12.7],
    pitch: [69.85, 25.4],
    cornerRadius: 1.5875,
  }),
  defineSheet('Avery', '5163', 'letter', 'rounded', {
    label: [101.6, 50.8],
    grid: [2, 5],
    margin: [3.96875, 12.7],
    pitch: [106.3625, 50.8],
    cornerRadius: 3.175,
  }),
  defineSheet('Avery', '5164', 'letter', 'rounded', {
    label: [101.6, 84.6667],
    grid: [2, 3],
    margin: [3.96875, 12.7],
    pitch: [106.3625, 84.6667],
    cornerRadius: 3.175,
  }),
  defineSheet('Avery', '5167', 'letter', 'rounded', {
    label: [44.45, 12.7],
    grid: [4, 20],
    margin: [7.14375, 12.7],
    pitch: [52.3875, 12.7],
    cornerRadius: 1.5875,
  }),
  defineSheet('Avery', '8293', 'letter', 'circle', {
    label: [38.1, 38.1],
    grid: [4, 5],
    margin: [12.7, 19.05],
    pitch: [50.8, 50.8],
    cornerRadius: 0,
  }),
  defineSheet('Avery', 'L7160', 'a4', 'rounded', {
    label: [63.5, 38.1],
    grid: [3, 7],
    margin: [7.21, 15.15],
    pitch: [66.04, 38.1],
    cornerRadius: 1.76,
  }),
  defineSheet('Avery', 'L7163', 'a4', 'rounded', {
    label: [99.06, 38.1],
    grid: [2, 7],
    margin: [4.67, 15.15],
    pitch: [101.6, 38.1],
    cornerRadius: 1.76,
  }),
  defineSheet('Avery', 'L7651', 'a4', 'rounded', {
    label: [38.1, 21.17],
    grid: [5, 13],
    margin: [4.67, 10.9],
    pitch: [40.64, 21.17],
    cornerRadius: 1.76,
  }),
  defineSheet('Herma', '4360', 'a4', 'rect', {
    label: [70, 36],
    grid: [3, 8],
    margin: [0, 4.5],
    pitch: [70, 36],
    cornerRadius: 0,
  }),
  defineSheet('Herma', '4476', 'a4', 'circle', {
    label: [40, 40],
    grid: [4, 6],
    margin: [16, 13.5],
    pitch: [46, 46],
    cornerRadius: 0,
  }),
  defineSheet('Herma', '4477', 'a4', 'circle', {
    label: [60, 60],
    grid: [3, 4],
    margin: [8, 18],
    pitch: [67, 67],
    cornerRadius: 0,
  }),
  { ...defineRoll('DYMO', '99010', { w: 28, h: 89 }, 1), alternateCode: '30252', isRotatedByDefault: true },
  { ...defineRoll('DYMO', '11354', { w: 57, h: 32 }, 2), alternateCode: '30334' },
  { ...defineRoll('Brother', 'DK-11201', { w: 29, h: 90 }, 1.5), alternateCode: 'DK-1201', isRotatedByDefault: true },
  { ...defineRoll('Brother', 'DK-11202', { w: 62, h: 100 }, 1.5), alternateCode: 'DK-1202', isRotatedByDefault: true },
  defineRoll('Zebra', '4x6', { w: 101.6, h: 152.4 }, 3.175),
  defineRoll('Zebra', '2.25x1.25', { w: 57.15, h: 31.75 }, 1.5875),
];

export function findBuiltInStock(stockId: string): BuiltInStock | undefined {
  return STOCKS.find((stock) => stock.id === stockId);
}

/** Returns the die that the maker cuts. `isRotated` swaps its width and height. */
export function createStockDie({ dieShape, labelW, labelH, cornerRadius }: BuiltInStock, isRotated = false): Die {
  return createDie(dieShape, isRotated ? { w: labelH, h: labelW } : { w: labelW, h: labelH }, cornerRadius);
}

/** Returns the die with which a new label on `stock` starts. */
export const getDefaultDie = memoizeByIdentity((stock: BuiltInStock) =>
  createStockDie(stock, stock.isRotatedByDefault),
);

/** Returns the shape of a blank label of the document's stock. A custom stock is cut to the document's own die. */
export function getBlankLabelDie({ stockId, die }: LabelDocument): Die {
  const stock = findBuiltInStock(stockId);
  return stock ? createStockDie(stock) : die;
}

/** A document that names neither a built-in nor a custom stock gets the automatic grid on A4. */
export function getDocumentStock(document: Pick<LabelDocument, 'stockId' | 'customStock' | 'die'>): Stock {
  return findBuiltInStock(document.stockId) ?? document.customStock ?? createSheetStock(document.die, 'a4');
}
