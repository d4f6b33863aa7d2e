import type { LabelDocument } from '../../src/engine/document/schema';
import { renderLabel } from '../../src/engine/render/renderLabel';
import { loadNodeResources } from './nodeResources';
import { createSampleRecords } from './templateDocuments';

/** Returns the text or the layer name by which an element is found in its template's source. */
function describeElement(document: LabelDocument, elementId: string): string | undefined {
  const element = document.elements.find(({ id }) => id === elementId);
  return element?.type === 'text' ? JSON.stringify(element.content) : element?.name;
}

/** Returns one line for each diagnostic of each record. */
export async function describeDiagnostics(document: LabelDocument): Promise<string[]> {
  const resources = await loadNodeResources(document);
  const records = createSampleRecords(document);
  return records.getSelectedIndexes().flatMap((recordIndex) => {
    const { diagnostics } = renderLabel(document, records.getRecord(recordIndex), resources, { validateGs1: true });
    return diagnostics.map(
      ({ elementId, ...details }) =>
        `${describeElement(document, elementId)}, record ${recordIndex + 1}: ${JSON.stringify(details)}`,
    );
  });
}
