import type { Template } from '../template';
import { japaneseTea } from './japaneseTea';
import { nutritionPanel } from './nutritionPanel';
import { wine } from './wine';

export const FOOD_TEMPLATES: readonly Template[] = [wine, japaneseTea, nutritionPanel];
