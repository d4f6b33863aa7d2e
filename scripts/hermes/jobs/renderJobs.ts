import { changeElement } from '../../../src/engine/document/elementEdits';
import type { LabelElement } from '../../../src/engine/document/elementSchema';
import { documentSchema, type LabelDocument } from '../../../src/engine/document/schema';
import { createItemSvg } from '../../../src/engine/export/svg/svgTree';
import { renderLabel } from '../../../src/engine/render/renderLabel';
import { mapInSequence, measureInAlternation, measureMilliseconds } from '../../benchmark/timing';
import { loadLabel, type FontFiles, type LabelInput, type LoadedLabel } from './jobResources';

interface EditCase extends LabelInput {
  elementIndex: number;
  /** Applied one after another. */
  edits: Partial<LabelElement>[];
}

/** Does the engine's part of drawing the canvas: the resource check, the layout and the SVG tree. */
function drawCanvas({ loader, records }: LoadedLabel, document: LabelDocument): void {
  const resources = loader.getLoadedResources(document);
  if (!resources) throw new Error(`An edit of ${document.name} needs a font that is not loaded`);
  const { displayList } = renderLabel(document, records.getRecord(0), resources, { validateGs1: true });
  for (const item of displayList.items) createItemSvg(item, 'canvas');
}

/** Returns the mean milliseconds per edit of each case. */
export function timeEdits({ cases, fontFiles }: { cases: EditCase[]; fontFiles: FontFiles }): Promise<number[]> {
  return mapInSequence(cases, async ({ elementIndex, edits, ...input }) => {
    const label = await loadLabel(input, fontFiles);
    let { document } = label;
    drawCanvas(label, document);

    function applyEdits(): void {
      for (const changes of edits) {
        document = changeElement(document, document.elements[elementIndex], changes);
        drawCanvas(label, document);
      }
    }
    return (await measureMilliseconds(applyEdits, 1)) / edits.length;
  });
}

/** Each sample starts from font bytes and a new copy of the document, so that no cache applies. */
export function timeFirstRenders(input: { documents: LabelDocument[]; fontFiles: FontFiles }): Promise<number[]> {
  return measureInAlternation(input.documents, async (document) => {
    const label = await loadLabel({ document: documentSchema.parse(document) }, input.fontFiles);
    drawCanvas(label, label.document);
  });
}
