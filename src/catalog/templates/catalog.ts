import { BUSINESS_TEMPLATES } from './business/businessTemplates';
import { EVENTS_TEMPLATES } from './events/eventsTemplates';
import { FOOD_TEMPLATES } from './food/foodTemplates';
import { HOME_TEMPLATES } from './home/homeTemplates';
import { INDUSTRIAL_TEMPLATES } from './industrial/industrialTemplates';
import { PRO_TEMPLATES } from './pro/proTemplates';
import { SHIPPING_TEMPLATES } from './shipping/shippingTemplates';
import type { Template, TemplateCategory, TemplateId } from './template';

export const TEMPLATES: Record<TemplateCategory, readonly Template[]> = {
  home: HOME_TEMPLATES,
  business: BUSINESS_TEMPLATES,
  shipping: SHIPPING_TEMPLATES,
  food: FOOD_TEMPLATES,
  events: EVENTS_TEMPLATES,
  industrial: INDUSTRIAL_TEMPLATES,
  pro: PRO_TEMPLATES,
};

const ALL_TEMPLATES = Object.values(TEMPLATES).flat();

export const TEMPLATE_COUNTS = { free: ALL_TEMPLATES.length - PRO_TEMPLATES.length, pro: PRO_TEMPLATES.length };

export function getTemplate(id: TemplateId): Template {
  const template = ALL_TEMPLATES.find((candidate) => candidate.id === id);
  if (!template) throw new Error(`No category lists the template id "${id}".`);
  return template;
}
