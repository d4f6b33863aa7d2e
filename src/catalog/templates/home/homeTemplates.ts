import type { Template } from '../template';
import { bookplate } from './bookplate';
import { freezerMeal } from './freezerMeal';
import { giftTag } from './giftTag';
import { jamSeal } from './jamSeal';
import { movingBox } from './movingBox';
import { pantryJar } from './pantryJar';
import { returnAddress } from './returnAddress';
import { schoolName } from './schoolName';
import { spiceLid } from './spiceLid';

export const HOME_TEMPLATES: readonly Template[] = [
  jamSeal,
  pantryJar,
  giftTag,
  spiceLid,
  freezerMeal,
  returnAddress,
  schoolName,
  bookplate,
  movingBox,
];
