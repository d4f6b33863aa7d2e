import { memoizeByIdentity } from '../../boundedCache';
import { centerBox, getArcRadius, type SceneElement } from '../../canvas/scene';
import { formatHexColor } from '../../color/hexColor';
import type { LabelElement, TextElement } from '../../document/elementSchema';
import type { LabelDocument } from '../../document/schema';
import { expandBox, getBoundingBox, getBoxCenter, getFitScale } from '../../geometry/box';
import { MILLIMETERS_PER_POINT } from '../../geometry/units';
import type { DisplayItem, ImageAsset } from '../../render/displayList';
import { getElementQuads } from '../../render/elementQuads';
import type { PixelSize } from './bitmap';
import { drawItems } from './rasterize';
import { createAreaTransform, sampleBackdropColor } from './sampleArtwork';
import type { SkiaApi } from './skiaApi';
import { drawToImage } from './surface';

const CONTENT_RATIO = 0.72;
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

/** Returns the printed colour behind `scene[index]`. For text on an arc, that is the colour behind its middle letter. */
export function getElementBackdrop(skia: SkiaApi, scene: readonly SceneElement[], index: number): string {
  const quads = getElementQuads(scene[index].element, scene[index].item);
  const area = expandBox(getBoundingBox(quads[Math.floor(quads.length / 2)]), MIN_MARGIN);
  const itemsBehind = scene.slice(0, index).flatMap(({ item }) => (item && !item.spotLayer ? [item] : []));
  return formatHexColor(sampleBackdropColor(skia, itemsBehind, area));
}

/** Returns a PNG of `item`, centred on `background`. */
export function createItemThumbnail(skia: SkiaApi, item: DisplayItem, background: string, size: PixelSize): ImageAsset {
  const bounds = expandBox(item.bounds, MIN_MARGIN);
  const scale = CONTENT_RATIO * getFitScale(bounds, { w: size.width, h: size.height });
  const area = centerBox({ ...bounds, w: size.width / scale, h: size.height / scale }, getBoxCenter(bounds));
  const transform = createAreaTransform(area, size);
  return drawToImage(skia, { format: 'png', ...size }, (canvas) =>
    drawItems(skia, canvas, [item], { ...size, transform, background }),
  );
}
