import { createBarcodePath } from '../../barcode/barcodePath';
import { memoizeByIdentity, memoizeByValue } from '../../boundedCache';
import type { Matrix } from '../../geometry/matrix';
import { createRectanglePath, formatPathData, roundCoordinate } from '../../geometry/path';
import type { BarcodeNode, DisplayItem, DisplayNode, ImageNode, PathNode, TextNode } from '../../render/displayList';
import { formatDataUri } from '../raster/dataUri';
import { getItemOpacity } from '../raster/itemOpacity';
import type { SvgNode } from './svgNode';
import { createGradientSvg, createStrokeAttributes } from './svgPaints';
import { formatTextPathData } from './textPathData';
import { encodeXmlId } from './xml';

/** A rotation with six decimals is within a micrometre across the largest label. */
const MATRIX_DECIMAL_COUNT = 6;
const MAX_CACHED_PREFIX_COUNT = 4;

const getPathData = memoizeByIdentity(formatPathData);
export const getDataUri = memoizeByIdentity(formatDataUri);

function formatTransform(matrix: Matrix): string {
  return `matrix(${matrix.map((value) => Number(value.toFixed(MATRIX_DECIMAL_COUNT))).join(' ')})`;
}

function createDefinition(node: SvgNode): SvgNode {
  return { tag: 'defs', attributes: {}, children: [node] };
}

function createPathSvg(d: string, { fillRule, fill, stroke }: Omit<PathNode, 'kind' | 'path'>, id: string): SvgNode[] {
  const attributes = { d, fillRule, ...(stroke && createStrokeAttributes(stroke)) };
  if (!fill || fill.kind === 'solid') {
    return [{ tag: 'path', attributes: { ...attributes, fill: fill ? fill.color.hex : 'none' }, children: [] }];
  }
  return [
    createDefinition(createGradientSvg(fill, id)),
    { tag: 'path', attributes: { ...attributes, fill: `url(#${id})` }, children: [] },
  ];
}

/** react-native-svg has no `paint-order`, so an outline is a second path behind the fill. */
function createTextSvg(node: TextNode, id: string): SvgNode[] {
  const d = formatTextPathData(node.runs);
  const outline = node.stroke ? createPathSvg(d, { fillRule: 'nonzero', fill: null, stroke: node.stroke }, id) : [];
  return [...outline, ...createPathSvg(d, { fillRule: 'nonzero', fill: node.fill, stroke: null }, id)];
}

function createBarcodeSvg(node: BarcodeNode): SvgNode {
  return {
    tag: 'path',
    attributes: { d: formatPathData(createBarcodePath(node)), fill: node.color.hex },
    children: [],
  };
}

function createImageSvg({ image, box, clip }: ImageNode, id: string): SvgNode[] {
  const [x, y, width, height] = [box.x, box.y, box.w, box.h].map(roundCoordinate);
  // react-native-svg replaces a zero width or height with the image's size in pixels.
  if (width === 0 || height === 0) return [];

  const imageSvg: SvgNode = {
    tag: 'image',
    attributes: { x, y, width, height, preserveAspectRatio: 'none', href: getDataUri(image) },
    children: [],
  };
  if (!clip) return [imageSvg];

  const clipSvg: SvgNode = { tag: 'path', attributes: { d: formatPathData(createRectanglePath(clip)) }, children: [] };
  return [
    createDefinition({ tag: 'clipPath', attributes: { id }, children: [clipSvg] }),
    { tag: 'g', attributes: { clipPath: `url(#${id})` }, children: [imageSvg] },
  ];
}

/** `id` names the node's gradient or clip path. */
function createNodeSvg(node: DisplayNode, id: string): SvgNode[] {
  switch (node.kind) {
    case 'path':
      return createPathSvg(getPathData(node.path), node, id);
    case 'text':
      return createTextSvg(node, id);
    case 'image':
      return createImageSvg(node, id);
    case 'bars':
    case 'matrix':
      return [createBarcodeSvg(node)];
  }
}

function createGroupSvg(item: DisplayItem, idPrefix: string): SvgNode {
  const itemId = encodeXmlId(`${idPrefix}-${item.elementId}`);
  return {
    tag: 'g',
    attributes: { transform: formatTransform(item.transform), opacity: getItemOpacity(item) },
    children: item.nodes.flatMap((node, nodeIndex) => createNodeSvg(node, `${itemId}_${nodeIndex}`)),
  };
}

const getItemCache = memoizeByIdentity((item: DisplayItem) =>
  memoizeByValue(MAX_CACHED_PREFIX_COUNT, (idPrefix: string) => createGroupSvg(item, idPrefix)),
);

/**
 * Returns a self-contained group in label millimetres, and the same object for the same arguments.
 * Its ids consist of `idPrefix` and the element's id, so each canvas needs a prefix of its own.
 */
export function createItemSvg(item: DisplayItem, idPrefix: string): SvgNode {
  return getItemCache(item)(idPrefix);
}
