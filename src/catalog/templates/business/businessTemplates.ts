import type { Template } from '../template';
import { boutiqueTag } from './boutiqueTag';
import { candle } from './candle';
import { coffeeBag } from './coffeeBag';
import { reviewRequest } from './reviewRequest';
import { saleSticker } from './saleSticker';
import { shelfEdge } from './shelfEdge';
import { skincareBottle } from './skincareBottle';
import { soapBand } from './soapBand';
import { thankYouSeal } from './thankYouSeal';

export const BUSINESS_TEMPLATES: readonly Template[] = [
  coffeeBag,
  candle,
  thankYouSeal,
  soapBand,
  boutiqueTag,
  skincareBottle,
  shelfEdge,
  saleSticker,
  reviewRequest,
];
