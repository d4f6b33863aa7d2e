import { isDesignRotated } from '../export/imposition';
import type { Size } from '../geometry/box';
import { createDie } from './createDocument';
import { createRollStock, createSheetStock, findStockMedia, type MediaId, type PaperId } from './customStock';
import { CUSTOM_STOCK_ID, type Die, type Stock, type Unit } from './schema';

const DEFAULT_SIZES: Record<Unit, Size> = { mm: { w: 50, h: 30 }, in: { w: 50.8, h: 31.75 } };
const MAX_BLEED = 12.7;
/** Fraction of the shorter side. Below one half, a safe area always remains. */
const MAX_SAFE_INSET_RATIO = 0.4;
const GEOMETRY_KEYS = [
  'pageW',
  'pageH',
  'labelW',
  'labelH',
  'cols',
  'rows',
  'marginLeft',
  'marginTop',
  'pitchX',
  'pitchY',
] as const;

/** A null `radius` or `holeDiameter` selects the default for the size. */
interface DieOutline extends Pick<Die, 'shape' | 'w' | 'h'> {
  radius: number | null;
  holeDiameter: number | null;
}

/**
 * The choices of the New label and Label settings forms. The die and the stock are derived from them, so going back to
 * an earlier choice restores everything that depended on it.
 */
export interface LabelSetup extends Pick<Die, 'bleed' | 'safeInset'> {
  unit: Unit;
  outline: DieOutline;
  /** Null selects a custom stock, which the remaining fields describe. */
  builtInStock: Stock | null;
  /** Becomes `outline` when the user changes from a built-in stock to a custom one. */
  customOutline: DieOutline;
  media: MediaId;
  cutLines: boolean;
  /** Whether the die's height, and not its width, runs across a roll. */
  isRotatedOnRoll: boolean;
  /** A stock whose grid the user edited, and the automatic one that it replaces. */
  editedGrid: { stock: Stock; automaticStock: Stock } | null;
}

export type EdgeLengths = Pick<Die, 'bleed' | 'safeInset' | 'radius' | 'holeDiameter'>;

export function getMaxEdgeLengths({ w, h }: Size): EdgeLengths {
  const shorterSide = Math.min(w, h);
  return {
    bleed: MAX_BLEED,
    safeInset: shorterSide * MAX_SAFE_INSET_RATIO,
    radius: shorterSide / 2,
    holeDiameter: shorterSide / 2,
  };
}

export function getSetupDie({ outline, bleed, safeInset }: LabelSetup): Die {
  const die = createDie(outline.shape, outline);
  const maxLengths = getMaxEdgeLengths(die);
  return {
    ...die,
    bleed,
    safeInset: Math.min(safeInset, maxLengths.safeInset),
    radius: die.shape === 'rounded' ? Math.min(outline.radius ?? die.radius, maxLengths.radius) : 0,
    holeDiameter:
      die.shape === 'swing' ? Math.min(outline.holeDiameter ?? die.holeDiameter, maxLengths.holeDiameter) : 0,
  };
}

function createAutomaticStock(setup: LabelSetup): Stock {
  const { w, h } = getSetupDie(setup);
  if (setup.media !== 'roll') return createSheetStock({ w, h }, setup.media);
  return createRollStock(setup.isRotatedOnRoll ? { w: h, h: w } : { w, h });
}

/** An edited grid applies while the page is the same and the label has the same size, in either orientation. */
function findEditedStock(setup: LabelSetup): Stock | null {
  if (!setup.editedGrid) return null;
  const previous = setup.editedGrid.automaticStock;
  const { kind, pageW, pageH, labelW, labelH } = createAutomaticStock(setup);
  const isSamePage = kind === previous.kind && pageW === previous.pageW && pageH === previous.pageH;
  const isSameLabel =
    (labelW === previous.labelW && labelH === previous.labelH) ||
    (labelW === previous.labelH && labelH === previous.labelW);
  return isSamePage && isSameLabel ? setup.editedGrid.stock : null;
}

export function isEditedGridReplaced(setup: LabelSetup): boolean {
  return setup.editedGrid !== null && (setup.builtInStock !== null || findEditedStock(setup) === null);
}

export function getSetupStock(setup: LabelSetup): Stock {
  if (setup.builtInStock) return setup.builtInStock;
  const stock = findEditedStock(setup) ?? createAutomaticStock(setup);
  return { ...stock, id: CUSTOM_STOCK_ID, cutLines: stock.kind === 'sheet' && setup.cutLines };
}

function getOutline({ shape, w, h, radius, holeDiameter }: Die): DieOutline {
  return {
    shape,
    w,
    h,
    radius: shape === 'rounded' ? radius : null,
    holeDiameter: shape === 'swing' ? holeDiameter : null,
  };
}

interface SetupSource {
  die: Die;
  unit: Unit;
  stock: Stock;
  isBuiltIn: boolean;
  /** Applies when the page of `stock` is neither A4 nor Letter. */
  paper: PaperId;
}

export function createLabelSetup({ die, unit, stock, isBuiltIn, paper }: SetupSource): LabelSetup {
  const outline = getOutline(die);
  const setup: LabelSetup = {
    unit,
    outline,
    bleed: die.bleed,
    safeInset: die.safeInset,
    builtInStock: isBuiltIn ? stock : null,
    customOutline: outline,
    media: findStockMedia(stock) ?? paper,
    cutLines: stock.cutLines,
    isRotatedOnRoll: stock.kind === 'roll' && isDesignRotated(die, stock),
    editedGrid: null,
  };
  const automaticStock = createAutomaticStock(setup);
  const isEdited = !isBuiltIn && GEOMETRY_KEYS.some((key) => stock[key] !== automaticStock[key]);
  return isEdited ? { ...setup, editedGrid: { stock, automaticStock } } : setup;
}

export function createDefaultSetup(unit: Unit, paper: PaperId): LabelSetup {
  const die = createDie('rect', DEFAULT_SIZES[unit]);
  return createLabelSetup({ die, unit, stock: createSheetStock(die, paper), isBuiltIn: false, paper });
}

export function selectBuiltInStock(setup: LabelSetup, builtInStock: Stock, stockDie: Die): LabelSetup {
  if (builtInStock === setup.builtInStock) return setup;
  const customOutline = setup.builtInStock ? setup.customOutline : setup.outline;
  return { ...setup, builtInStock, customOutline, outline: getOutline(stockDie) };
}

export function selectCustomStock(setup: LabelSetup): LabelSetup {
  return setup.builtInStock ? { ...setup, builtInStock: null, outline: setup.customOutline } : setup;
}

export function changeOutline(setup: LabelSetup, changes: Partial<DieOutline>): LabelSetup {
  return { ...setup, outline: { ...setup.outline, ...changes } };
}

export function changeEdgeLength(setup: LabelSetup, name: keyof EdgeLengths, length: number): LabelSetup {
  return name in setup.outline ? changeOutline(setup, { [name]: length }) : { ...setup, [name]: length };
}

/** Swaps the die's width and height. A roll keeps its own width. */
export function toggleOrientation(setup: LabelSetup): LabelSetup {
  const { w, h } = setup.outline;
  const rotatedSetup = changeOutline(setup, { w: h, h: w });
  const isCustomRoll = setup.builtInStock === null && setup.media === 'roll';
  return isCustomRoll ? { ...rotatedSetup, isRotatedOnRoll: !setup.isRotatedOnRoll } : rotatedSetup;
}
