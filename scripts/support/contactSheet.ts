import { resolveFill } from '../../src/catalog/templates/fills';
import { createDie, createDocument } from '../../src/engine/document/createDocument';
import { createRollStock } from '../../src/engine/document/customStock';
import { elementSchema } from '../../src/engine/document/elementSchema';
import type { LabelDocument } from '../../src/engine/document/schema';

export interface ContactSheetCell {
  assetPath: string;
  caption: string;
}

const CELL_SIZE = 100;
const CELL_PADDING = 6;
const CAPTION_HEIGHT = 8;
const BACKGROUND_COLOR = '#e4dfdc';

/** Lays the images out in a square grid, as a label that the engine can draw. */
export function createContactSheet(name: string, cells: readonly ContactSheetCell[]): LabelDocument {
  const columnCount = Math.ceil(Math.sqrt(cells.length));
  const size = { w: columnCount * CELL_SIZE, h: Math.ceil(cells.length / columnCount) * CELL_SIZE };
  const w = CELL_SIZE - 2 * CELL_PADDING;
  const h = w - CAPTION_HEIGHT;

  const cellElements = cells.flatMap(({ assetPath, caption }, index) => {
    const x = (index % columnCount) * CELL_SIZE + CELL_PADDING;
    const y = Math.floor(index / columnCount) * CELL_SIZE + CELL_PADDING;
    const captionBox = { x, y: y + h, w, h: CAPTION_HEIGHT };
    return [
      { type: 'image', x, y, w, h, assetPath },
      { type: 'text', ...captionBox, content: caption, size: 10, align: 'center', verticalAlign: 'bottom' },
    ];
  });
  const background = { type: 'shape', x: 0, y: 0, ...size, fill: resolveFill(BACKGROUND_COLOR) };
  const die = createDie('rect', size);

  return {
    ...createDocument({ id: name, name, now: new Date(), unit: 'mm', stock: createRollStock(size), die }),
    elements: [background, ...cellElements].map((element, z) => elementSchema.parse({ ...element, id: `${z}`, z })),
  };
}
