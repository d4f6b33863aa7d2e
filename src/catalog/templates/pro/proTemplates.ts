import type { Template } from '../template';

export const PRO_TEMPLATES: readonly Template[] = [];
