import { sortElements } from '../document/elementEdits';
import { ART_LAYER, type LabelElement, type Vector } from '../document/elementSchema';
import type { Die, LabelDocument } from '../document/schema';
import { DEFAULT_STROKE } from '../editing/styleEdits';
import { clamp, getFitScale, type Box, type Size } from '../geometry/box';
import { getDieBox } from '../geometry/die';
import { MILLIMETERS_PER_INCH } from '../geometry/units';
import { MIN_IMAGE_DPI } from '../render/renderImage';
import { getContentArea } from './contentArea';
import { allocateBox, scaleSize } from './freeSpace';
import { chooseInkColor, createSolidFill } from './inkColor';
import type { InsertionTarget, NewElement } from './newElement';

export const BASIC_SHAPES = ['rect', 'ellipse', 'line', 'polygon', 'star'] as const;
export type BasicShape = (typeof BASIC_SHAPES)[number];

/** An image in the document's directory. `width` and `height` are in pixels. */
export interface StoredImage {
  assetPath: string;
  width: number;
  height: number;
}

/** The proportions give a regular hexagon and a regular star. */
const FILLED_SHAPES = {
  rect: { proportions: { w: 1.5, h: 1 }, pointCount: 5 },
  ellipse: { proportions: { w: 1, h: 1 }, pointCount: 5 },
  polygon: { proportions: { w: 0.866, h: 1 }, pointCount: 6 },
  star: { proportions: { w: 1, h: 0.951 }, pointCount: 5 },
};

const SHAPE_COLOR = '#b0234f';
const BACKGROUND_COLOR = '#fdeccb';
/** Fractions of the content area's sides. */
const SHAPE_RATIO = 0.45;
const IMAGE_RATIO = 0.75;
const MIN_IMAGE_RATIO = 0.2;
const LINE_RATIO = 0.8;
/** Millimetres. A shape is at least this large where the label allows it. */
const MIN_SHAPE_SIDE = 8;
const MIN_SCALE = 0.5;

function allocateScalableBox(target: InsertionTarget, size: Size): Box {
  return allocateBox(target, { size, minSize: scaleSize(size, MIN_SCALE) });
}

function allocateShapeBox(target: InsertionTarget, proportions: Size): Box {
  const area = getContentArea(target.document.die);
  const ratio = clamp(MIN_SHAPE_SIDE / Math.min(area.w, area.h), SHAPE_RATIO, 1);
  return allocateScalableBox(target, scaleSize(proportions, ratio * getFitScale(proportions, area)));
}

function createNewLine(target: InsertionTarget): NewElement {
  const area = getContentArea(target.document.die);
  const shorterSide = Math.min(area.w, area.h);
  const box = allocateScalableBox(target, { w: LINE_RATIO * area.w, h: shorterSide / 12 });
  const color = chooseInkColor(target, box);
  const width = DEFAULT_STROKE.width * Math.ceil(shorterSide / 25);
  return { ...box, type: 'shape', shape: 'line', fill: createSolidFill(color), stroke: { color, width } };
}

export function createNewShape(target: InsertionTarget, shape: BasicShape): NewElement {
  if (shape === 'line') return createNewLine(target);
  const { proportions, pointCount } = FILLED_SHAPES[shape];
  const box = allocateShapeBox(target, proportions);
  return { ...box, type: 'shape', shape, pointCount, fill: createSolidFill(chooseInkColor(target, box, SHAPE_COLOR)) };
}

export function createNewSymbol(target: InsertionTarget, vector: Vector, name: string): NewElement {
  const box = allocateShapeBox(target, { w: vector.width, h: vector.height });
  return { ...box, type: 'shape', shape: 'path', vector, name, fill: createSolidFill(chooseInkColor(target, box)) };
}

/** An image with few pixels starts small enough to print sharply, unless it would be too small to handle. */
export function createNewImage(target: InsertionTarget, { assetPath, width, height }: StoredImage): NewElement {
  const pixelSize = { w: width, h: height };
  const fitScale = getFitScale(pixelSize, getContentArea(target.document.die));
  const pixelPitch = clamp(MILLIMETERS_PER_INCH / MIN_IMAGE_DPI, MIN_IMAGE_RATIO * fitScale, IMAGE_RATIO * fitScale);
  return { ...allocateScalableBox(target, scaleSize(pixelSize, pixelPitch)), type: 'image', assetPath };
}

/** It is locked, so that a drag on the canvas does not move it. */
export function createNewBackground(die: Die, name: string): NewElement {
  const fill = createSolidFill(BACKGROUND_COLOR);
  return { ...getDieBox(die, die.bleed), type: 'shape', name, fill, locked: true, ignoreSafeArea: true };
}

/** Returns the frontmost rectangle that covers the whole die, behind which a new background would not show. */
export function findBackground({ elements, die }: LabelDocument): LabelElement | undefined {
  function doesCoverDie(element: LabelElement): boolean {
    const { x, y, w, h, rotation, layer, hidden, rules } = element;
    const isFilledRectangle = element.type === 'shape' && element.shape === 'rect' && element.filled && rotation === 0;
    const isAlwaysPrinted = layer === ART_LAYER && !hidden && rules.length === 0;
    return isFilledRectangle && isAlwaysPrinted && x <= 0 && y <= 0 && x + w >= die.w && y + h >= die.h;
  }
  return sortElements(elements).reverse().find(doesCoverDie);
}
