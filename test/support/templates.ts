import { createEnglishTemplateDocument } from '../../scripts/support/templateDocuments';
import { getDocumentStock } from '../../src/catalog/stocks';
import { TEMPLATES } from '../../src/catalog/templates/catalog';

/** `['CATEGORY/ID', document]` rows for `it.each`, so that `jest -t food/` runs one category. */
export const TEMPLATE_CASES = Object.entries(TEMPLATES).flatMap(([category, templates]) =>
  templates.map((template) => [`${category}/${template.id}`, createEnglishTemplateDocument(template)]),
);
export const FREE_TEMPLATE_CASES = TEMPLATE_CASES.filter(([path]) => !path.startsWith('pro/'));
export const PRO_TEMPLATE_CASES = TEMPLATE_CASES.filter(([path]) => path.startsWith('pro/'));
export const ROLL_TEMPLATE_CASES = TEMPLATE_CASES.filter(([, document]) => getDocumentStock(document).kind === 'roll');
