import type { Template } from '../template';
import { nameBadge } from './nameBadge';
import { ticket } from './ticket';
import { weddingFavor } from './weddingFavor';

export const EVENTS_TEMPLATES: readonly Template[] = [weddingFavor, nameBadge, ticket];
