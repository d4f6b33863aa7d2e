import type { Template } from '../template';
import { addressRoll } from './addressRoll';
import { airMail } from './airMail';
import { fragile } from './fragile';
import { keepRefrigerated } from './keepRefrigerated';
import { outerCase } from './outerCase';
import { parcel } from './parcel';
import { parcelReturn } from './parcelReturn';
import { ssccCarton } from './ssccCarton';
import { teamLift } from './teamLift';

export const SHIPPING_TEMPLATES: readonly Template[] = [
  parcel,
  fragile,
  airMail,
  addressRoll,
  parcelReturn,
  keepRefrigerated,
  teamLift,
  ssccCarton,
  outerCase,
];
