import { memoizeByIdentity } from '../../boundedCache';
import { centerBox, getArcRadius, type SceneElement } from '../../canvas/scene';
import { formatHexColor } from '../../color/hexColor';
import type { LabelElement, TextElement } from '../../document/elementSchema';
import type { LabelDocument } from '../../document/schema';
import { doBoxesOverlap, expandBox, getBoundingBox, getBoxCenter, getFitScale, type Box } from '../../geometry/box';
import { transformBounds } from '../../geometry/matrix';
import { MILLIMETERS_PER_POINT } from '../../geometry/units';
import { createDependencyCache } from '../../render/dependencyCache';
import type { DisplayItem, DisplayNode, ImageAsset } from '../../render/displayList';
import { getElementQuads } from '../../render/elementQuads';
import type { PixelSize } from './bitmap';
import { drawItems } from './rasterize';
import { createAreaTransform, sampleBackdropColor } from './sampleArtwork';
import type { SkiaApi } from './skiaApi';
import { drawToImage } from './surface';

/** Fractions of the thumbnail's size. */
const CONTENT_RATIO = 0.72;
const MIN_STROKE_RATIO = 0.04;
/** Millimetres. It gives an empty box an area that can be drawn. */
const MIN_MARGIN = 0.05;
/** In ems. */
const SPECIMEN = { side: 6, arcRadius: 1.8 };

/** A whole line would be illegible in a thumbnail, so text shows its first letters. */
function createTextSpecimen(element: TextElement): TextElement {
  const fontSize = element.size * MILLIMETERS_PER_POINT;
  const arcDirection = Math.sign(getArcRadius(element));
  const characters = Array.from(element.content.replace(/[{}\s]/g, ''));
  return {
    ...element,
    content: characters.slice(0, arcDirection === 0 ? 2 : 3).join(''),
    w: SPECIMEN.side * fontSize,
    h: SPECIMEN.side * fontSize,
    rotation: 0,
    letterSpacing: 0,
    arcRadius: arcDirection === 0 ? null : arcDirection * SPECIMEN.arcRadius * fontSize,
  };
}

const getSpecimen = memoizeByIdentity((element: LabelElement): LabelElement => {
  const specimen = element.type === 'text' ? createTextSpecimen(element) : element;
  return { ...specimen, hidden: false, rules: [], shadow: null };
});

/** Returns the document whose items are drawn as thumbnails. It has an item for a hidden element too. */
export function createSpecimenDocument(document: LabelDocument): LabelDocument {
  return { ...document, elements: document.elements.map(getSpecimen) };
}

/** A shape can be hollow or sparse, so its outline is sampled. For text on an arc, it is the middle letter. */
function getBackdropArea({ element, item }: SceneElement): Box {
  const node = item?.nodes.find(({ kind }) => kind === 'path');
  if (element.type === 'shape' && item && node?.kind === 'path') {
    const [x, y] = node.path[0].coordinates;
    return transformBounds(item.transform, { x, y, w: 0, h: 0 });
  }
  const quads = getElementQuads(element, item);
  return getBoundingBox(quads[Math.floor(quads.length / 2)]);
}

const getCachedBackdrop = createDependencyCache<LabelElement, string>(1);

/** Returns the printed colour behind `scene[index]`. It rasterises again only after an edit that can change it. */
export function getElementBackdrop(skia: SkiaApi, scene: readonly SceneElement[], index: number): string {
  const target = scene[index];
  const area = expandBox(getBackdropArea(target), MIN_MARGIN);
  const itemsBehind = scene
    .slice(0, index)
    .flatMap(({ item }) => (item && !item.spotLayer && doBoxesOverlap(item.bounds, area) ? [item] : []));
  return getCachedBackdrop(target.element, [target.item, ...itemsBehind], () =>
    formatHexColor(sampleBackdropColor(skia, itemsBehind, area)),
  );
}

function widenStroke(node: DisplayNode, minWidth: number): DisplayNode {
  if (node.kind !== 'path' || !node.stroke) return node;
  return { ...node, stroke: { ...node.stroke, width: Math.max(node.stroke.width, minWidth) } };
}

/** Returns a PNG of `item`, centred on `background`. */
export function createItemThumbnail(skia: SkiaApi, item: DisplayItem, background: string, size: PixelSize): ImageAsset {
  const bounds = expandBox(item.bounds, MIN_MARGIN);
  const scale = CONTENT_RATIO * getFitScale(bounds, { w: size.width, h: size.height });
  const area = centerBox({ ...bounds, w: size.width / scale, h: size.height / scale }, getBoxCenter(bounds));
  const transform = createAreaTransform(area, size);
  const nodes = item.nodes.map((node) => widenStroke(node, MIN_STROKE_RATIO * area.h));
  return drawToImage(skia, { format: 'png', ...size }, (canvas) =>
    drawItems(skia, canvas, [{ ...item, nodes }], { ...size, transform, background }),
  );
}
