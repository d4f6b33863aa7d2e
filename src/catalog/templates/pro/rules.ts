import type { Rule } from '../../../engine/document/elementSchema';
import type { TemplateElement } from '../template';

type Condition = readonly [field: string, op: Rule['op'], value?: string];

/** Returns `elements` with a rule that shows them only in the records that meet the condition. */
export function addShowRule([field, op, value]: Condition, ...elements: TemplateElement[]): TemplateElement[] {
  return elements.map((element) => ({ ...element, rules: [{ field, op, value, action: 'show' }] }));
}
