import type { Template } from '../../src/catalog/templates/template';
import { createTemplateDocument } from '../../src/catalog/templates/templateDocument';
import type { LabelDocument } from '../../src/engine/document/schema';
import { createRecordSet, type RecordSet } from '../../src/engine/merge/records';
import { renderLabel } from '../../src/engine/render/renderLabel';
import englishMessages from '../../src/i18n/locales/en.json';
import { loadNodeResources } from './nodeResources';
import { formatSystemDate } from './readDataFile';

/** Returns the same English document on every call. Its elements have the ids `element-0`, `element-1`, … */
export function createEnglishTemplateDocument(template: Template): LabelDocument {
  let elementCount = 0;
  return createTemplateDocument(template, {
    id: template.id,
    name: englishMessages.templateNames[template.id],
    now: new Date('2027-01-01T09:00:00Z'),
    unit: 'mm',
    paper: 'a4',
    createId: () => `element-${elementCount++}`,
    translateLayerName: (name) => englishMessages.layerNames[name],
  });
}

export function createSampleRecords(document: LabelDocument): RecordSet {
  return createRecordSet(document.dataSource, {
    outputDate: new Date(document.createdAt),
    formatDate: formatSystemDate,
  });
}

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
