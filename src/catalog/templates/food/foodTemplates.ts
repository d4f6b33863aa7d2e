import type { Template } from '../template';
import { bakeryLoaf } from './bakeryLoaf';
import { chiliOil } from './chiliOil';
import { craftSoda } from './craftSoda';
import { euNutrition } from './euNutrition';
import { honey } from './honey';
import { japaneseTea } from './japaneseTea';
import { nutritionPanel } from './nutritionPanel';
import { oliveOil } from './oliveOil';
import { wine } from './wine';

export const FOOD_TEMPLATES: readonly Template[] = [
  wine,
  japaneseTea,
  nutritionPanel,
  craftSoda,
  honey,
  oliveOil,
  chiliOil,
  euNutrition,
  bakeryLoaf,
];
