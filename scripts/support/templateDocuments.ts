import type { Template } from '../../src/catalog/templates/template';
import { createTemplateDocument } from '../../src/catalog/templates/templateDocument';
import type { LabelDocument } from '../../src/engine/document/schema';
import { createRecordSet, type RecordSet } from '../../src/engine/merge/records';
import englishMessages from '../../src/i18n/locales/en.json';
import { formatSystemDate } from './systemDate';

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
