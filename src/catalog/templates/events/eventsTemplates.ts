import type { Template } from '../template';
import { babyShower } from './babyShower';
import { birthdayParty } from './birthdayParty';
import { halloweenTreat } from './halloweenTreat';
import { lunarNewYear } from './lunarNewYear';
import { nameBadge } from './nameBadge';
import { raceNumber } from './raceNumber';
import { saveTheDate } from './saveTheDate';
import { ticket } from './ticket';
import { weddingFavor } from './weddingFavor';

export const EVENTS_TEMPLATES: readonly Template[] = [
  weddingFavor,
  nameBadge,
  ticket,
  birthdayParty,
  babyShower,
  lunarNewYear,
  halloweenTreat,
  raceNumber,
  saveTheDate,
];
