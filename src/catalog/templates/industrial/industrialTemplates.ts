import type { Template } from '../template';
import { assetTag } from './assetTag';
import { cableWrap } from './cableWrap';
import { calibrationSeal } from './calibrationSeal';
import { chemicalHazard } from './chemicalHazard';
import { highVoltage } from './highVoltage';
import { lockoutTag } from './lockoutTag';
import { partsBin } from './partsBin';
import { pipeMarker } from './pipeMarker';
import { qualityStamp } from './qualityStamp';

export const INDUSTRIAL_TEMPLATES: readonly Template[] = [
  chemicalHazard,
  lockoutTag,
  assetTag,
  calibrationSeal,
  highVoltage,
  qualityStamp,
  cableWrap,
  pipeMarker,
  partsBin,
];
