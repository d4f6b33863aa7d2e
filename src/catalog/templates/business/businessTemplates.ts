import type { Template } from '../template';
import { candle } from './candle';
import { coffeeBag } from './coffeeBag';
import { shelfEdge } from './shelfEdge';

export const BUSINESS_TEMPLATES: readonly Template[] = [shelfEdge, coffeeBag, candle];
