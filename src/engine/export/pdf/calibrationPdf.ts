import { PAPER_SIZES, type PaperId } from '../../document/customStock';
import type { CjkFontId, ElementInput } from '../../document/elementSchema';
import { CUSTOM_STOCK_ID, documentSchema, SCHEMA_VERSION, type LabelDocument, type Unit } from '../../document/schema';
import type { Box, Point } from '../../geometry/box';
import { EMPTY_RECORD } from '../../merge/records';
import { renderLabel } from '../../render/renderLabel';
import type { ResourceLoader } from '../../render/resources';
import { CALIBRATION_FRAMES } from '../calibration';
import { DEFAULT_EXPORT_OPTIONS } from '../exportOptions';
import { createLabelPdf } from './labelPdf';

const FRAME_STROKE = { color: '#000000', width: 0.15 };
const ARROW = { headLength: 3, headWidth: 1.8, shaftWidth: 0.2 };
/** Distance from the frame's top and left sides to the arrows that run along them. */
const ARROW_INSET = 25;
const CAPTION_HEIGHT = 12;
const TEXT_MARGIN = 12;

export interface CalibrationPage {
  paper: PaperId;
  unit: Unit;
  cjkFont: CjkFontId;
  title: string;
  instructions: string;
  /** The caption of each measurement of `CALIBRATION_FRAMES[unit]`, such as `A = 30 mm` for `x`. */
  captions: Record<keyof Box, string>;
}

type PageElement = { [Input in ElementInput as Input['type']]: Omit<Input, 'id' | 'z'> }['shape' | 'text'];

function createCenteredBox(center: Point, w: number, h: number): Box {
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}

/** Returns SVG path data for a horizontal arrow with a head at each end. */
function formatArrowPath(length: number): string {
  const { headLength, headWidth, shaftWidth } = ARROW;
  const middle = headWidth / 2;
  const startHead = `M0 ${middle}L${headLength} 0V${headWidth}Z`;
  const endHead = `M${length} ${middle}L${length - headLength} ${headWidth}V0Z`;
  const shaft = `M${headLength} ${middle - shaftWidth / 2}H${length - headLength}v${shaftWidth}H${headLength}Z`;
  return startHead + shaft + endHead;
}

/** Returns an arrow of `length` about `center`, with `caption` along it. */
function createDimension(center: Point, length: number, isVertical: boolean, caption: string): PageElement[] {
  const rotation = isVertical ? -90 : 0;
  const captionOffset = (CAPTION_HEIGHT + ARROW.headWidth) / 2;
  const captionCenter = isVertical
    ? { ...center, x: center.x - captionOffset }
    : { ...center, y: center.y - captionOffset };
  return [
    {
      type: 'shape',
      shape: 'path',
      ...createCenteredBox(center, length, ARROW.headWidth),
      rotation,
      vector: { width: length, height: ARROW.headWidth, paths: [{ data: formatArrowPath(length) }] },
    },
    {
      type: 'text',
      // A printer leaves the first few millimetres of the paper blank, so the caption keeps clear of the arrow's ends.
      ...createCenteredBox(captionCenter, length - 3 * ARROW.headLength, CAPTION_HEIGHT),
      rotation,
      content: caption,
      size: 10,
      align: 'center',
      verticalAlign: 'bottom',
    },
  ];
}

function createElements({ unit, title, instructions, captions }: CalibrationPage): PageElement[] {
  const frame = CALIBRATION_FRAMES[unit];
  const arrowX = frame.x + ARROW_INSET;
  const arrowY = frame.y + ARROW_INSET;
  const textColumn = { x: arrowX + TEXT_MARGIN, w: frame.w - ARROW_INSET - 2 * TEXT_MARGIN };
  return [
    { type: 'shape', ...frame, filled: false, stroke: FRAME_STROKE },
    { type: 'text', ...textColumn, y: arrowY + 20, h: 12, content: title, size: 20, weight: 700 },
    { type: 'text', ...textColumn, y: arrowY + 34, h: 120, content: instructions, size: 12, lineHeight: 1.5 },
    ...createDimension({ x: frame.x / 2, y: arrowY }, frame.x, false, captions.x),
    ...createDimension({ x: arrowX, y: frame.y / 2 }, frame.y, true, captions.y),
    ...createDimension({ x: frame.x + frame.w / 2, y: arrowY }, frame.w, false, captions.w),
    ...createDimension({ x: arrowX, y: frame.y + frame.h / 2 }, frame.h, true, captions.h),
  ];
}

function createDocument(page: CalibrationPage): LabelDocument {
  const timestamp = new Date(0).toISOString();
  return documentSchema.parse({
    schemaVersion: SCHEMA_VERSION,
    id: 'calibration-page',
    name: page.title,
    createdAt: timestamp,
    updatedAt: timestamp,
    unit: page.unit,
    stockId: CUSTOM_STOCK_ID,
    die: { shape: 'rect', ...PAPER_SIZES[page.paper] },
    cjkFont: page.cjkFont,
    elements: createElements(page).map((element, index) => ({ ...element, id: String(index), z: index })),
  });
}

/** Returns the printer test page. No calibration applies to it, so its measurements go to `computeCalibration` as read. */
export async function createCalibrationPdf(
  page: CalibrationPage,
  loadResources: ResourceLoader['loadResources'],
): Promise<Uint8Array> {
  const document = createDocument(page);
  const resources = await loadResources(document);
  const { displayList } = renderLabel(document, EMPTY_RECORD, resources);
  const { colorMode, dpi, includeBleed } = DEFAULT_EXPORT_OPTIONS;
  const settings = { title: page.title, skia: resources.skia, colorMode, dpi, spotLayers: [] };
  return createLabelPdf(displayList, settings, includeBleed);
}
