import type { DataSource } from '../../engine/document/dataSourceSchema';
import type { CjkFontId, ElementInput } from '../../engine/document/elementSchema';
import type { Die, DocumentInput, SpotLayer } from '../../engine/document/schema';
import type englishMessages from '../../i18n/locales/en.json';

export const TEMPLATE_CATEGORIES = ['home', 'business', 'shipping', 'food', 'events', 'industrial', 'pro'] as const;

export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];
export type TemplateId = keyof typeof englishMessages.templateNames;
export type LayerName = keyof typeof englishMessages.layerNames;

/** Millimetres from the die's top-left corner. */
export type PointTuple = readonly [x: number, y: number];
export type BoxTuple = readonly [x: number, y: number, w: number, h: number];

type OmitIdentity<Element> = Element extends unknown ? Omit<Element, 'id' | 'z' | 'name'> : never;
export type TemplateElement = OmitIdentity<ElementInput> & { name?: LayerName };

/** `isRotated` swaps the width and height of the stock's label. */
interface StockMedia {
  stockId: string;
  isRotated?: boolean;
}

export interface Template {
  id: TemplateId;
  /** A built-in stock, or a custom die that is gridded on the user's paper. */
  media: StockMedia | DocumentInput['die'];
  /** Set it when the text is Chinese or Japanese. */
  cjkFont?: CjkFontId;
  /** A layer's id is its kind, so an element joins one with `layer: 'foil'`. */
  spotLayers?: readonly SpotLayer['kind'][];
  /** Sample rows, a serial or both. */
  dataSource?: Partial<DataSource>;
  /** Returns the elements from back to front. It is a function so that importing the catalog computes no geometry. */
  createElements(die: Die): TemplateElement[];
}
