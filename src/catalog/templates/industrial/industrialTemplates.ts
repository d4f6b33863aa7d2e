import type { Template } from '../template';
import { assetTag } from './assetTag';
import { cableWrap } from './cableWrap';
import { chemicalHazard } from './chemicalHazard';

export const INDUSTRIAL_TEMPLATES: readonly Template[] = [chemicalHazard, cableWrap, assetTag];
