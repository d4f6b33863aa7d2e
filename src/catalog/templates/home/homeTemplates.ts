import type { Template } from '../template';
import { giftTag } from './giftTag';
import { jamSeal } from './jamSeal';
import { pantryJar } from './pantryJar';

export const HOME_TEMPLATES: readonly Template[] = [jamSeal, pantryJar, giftTag];
