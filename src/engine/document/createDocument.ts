import { clamp, type Size } from '../geometry/box';
import type { CjkFontId } from './elementSchema';
import {
  CUSTOM_STOCK_ID,
  dieSchema,
  documentSchema,
  SCHEMA_VERSION,
  type Die,
  type DieShape,
  type LabelDocument,
  type Stock,
  type Unit,
} from './schema';

const DEFAULT_CORNER_RADIUS = 3;

interface NewDocumentFields {
  id: string;
  name: string;
  now: Date;
  unit: Unit;
  stock: Stock;
  die: Die;
  cjkFont?: CjkFontId;
}

/** A circle takes the shorter side of `size` as its diameter. A `cornerRadius` of 0 selects the default. */
export function createDie(shape: DieShape, size: Size, cornerRadius = 0): Die {
  const shorterSide = Math.min(size.w, size.h);
  return dieSchema.parse({
    shape,
    w: shape === 'circle' ? shorterSide : size.w,
    h: shape === 'circle' ? shorterSide : size.h,
    radius: shape === 'rounded' ? cornerRadius || Math.min(DEFAULT_CORNER_RADIUS, shorterSide / 4) : 0,
    holeDiameter: shape === 'swing' ? clamp(Math.round(shorterSide / 8), 1, 5) : 0,
  });
}

/** Returns the document fields that refer to `stock`. */
export function getStockFields(stock: Stock): Pick<LabelDocument, 'stockId' | 'customStock'> {
  return { stockId: stock.id, customStock: stock.id === CUSTOM_STOCK_ID ? stock : null };
}

export function createDocument({ now, stock, ...fields }: NewDocumentFields): LabelDocument {
  return documentSchema.parse({
    ...fields,
    ...getStockFields(stock),
    schemaVersion: SCHEMA_VERSION,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    elements: [],
  });
}
