import type { Template } from '../template';
import { fragile } from './fragile';
import { parcel } from './parcel';
import { ssccCarton } from './ssccCarton';

export const SHIPPING_TEMPLATES: readonly Template[] = [parcel, ssccCarton, fragile];
