import type { LabelDocument } from '../../engine/document/schema';

export const TEMPLATE_FEATURES = ['data', 'serials', 'rules', 'tables', 'spotLayers'] as const;

type TemplateFeature = (typeof TEMPLATE_FEATURES)[number];

const FEATURE_PREDICATES: Record<TemplateFeature, (document: LabelDocument) => boolean> = {
  data: ({ dataSource }) => dataSource !== null && dataSource.rows.length > 0,
  serials: ({ dataSource }) => dataSource !== null && dataSource.serial !== null,
  rules: ({ elements }) => elements.some(({ rules }) => rules.length > 0),
  tables: ({ elements }) => elements.some(({ type }) => type === 'table'),
  spotLayers: ({ spotLayers }) => spotLayers.length > 0,
};

/** Returns the Pro features that a template's document demonstrates. */
export function listTemplateFeatures(document: LabelDocument): TemplateFeature[] {
  return TEMPLATE_FEATURES.filter((feature) => FEATURE_PREDICATES[feature](document));
}
