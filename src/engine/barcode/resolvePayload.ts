import type { DataSource } from '../document/dataSourceSchema';
import type { SymbologyId } from '../document/elementSchema';
import { EMPTY_RECORD, getColumnValues, type MergeRecord } from '../merge/records';
import { isRoundedNumber } from '../merge/roundedNumber';
import { getTokenNames, parseTokens, substituteTokens } from '../merge/tokens';
import { findInvalidCharacter } from './characterSets';
import { encodeMatrix } from './encodeMatrix';
import { resolveGs1Payload } from './gs1Payload';
import { resolveGtin, resolveMergedGtin } from './gtinPayload';
import {
  omitPayloadFix,
  rejectPayload,
  type PayloadOptions,
  type PayloadProblem,
  type PayloadResult,
} from './payloadProblem';
import { getCodeType, isGtinSymbology, isLinearSymbology, type CodeSettings } from './symbologies';

/** The part of a `RenderContext` that a payload depends on. */
export interface PayloadContext {
  document: { dataSource: DataSource | null };
  record: MergeRecord;
  options: PayloadOptions;
}

/** The input limit of the linear encoders in bwip-js. */
const MAX_LINEAR_LENGTH = 500;
/** Any text of this length fits a QR and a Data Matrix, so only longer text is encoded to find out. */
const GUARANTEED_MATRIX_LENGTH = 250;

function findTextProblem(settings: CodeSettings, value: string): PayloadProblem | null {
  if (value.trim() === '') return { code: 'empty' };
  const codeType = getCodeType(settings);
  const characterProblem = findInvalidCharacter(codeType, value);
  if (characterProblem) return characterProblem;

  if (!isLinearSymbology(codeType)) {
    return value.length > GUARANTEED_MATRIX_LENGTH && !encodeMatrix(settings, value)
      ? { code: 'exceedsCapacity' }
      : null;
  }
  if (value.length > MAX_LINEAR_LENGTH) return { code: 'tooLong', maxLength: MAX_LINEAR_LENGTH };
  return codeType === 'codabar' ? findStartStopProblem(value) : null;
}

function findStartStopProblem(value: string): PayloadProblem | null {
  const [, start, body, stop] = /^([A-D]?)([^A-D]*)([A-D]?)$/.exec(value) ?? [];
  if (!body) return { code: 'empty' };
  return start && stop ? null : { code: 'missingStartStop', fixedPayload: (start || 'A') + body + (stop || 'A') };
}

function findLostDigits(payload: string, record: MergeRecord): PayloadProblem | null {
  for (const field of getTokenNames(payload)) {
    const value = record.getValue(field);
    if (value && isRoundedNumber(value)) return { code: 'lostDigits', value };
  }
  return null;
}

function getPayloadColumn(payload: string, dataSource: DataSource | null): readonly string[] | undefined {
  const parts = parseTokens(payload.trim());
  return parts.length === 1 && parts[0].kind === 'token' ? getColumnValues(dataSource, parts[0].field) : undefined;
}

function resolveValue(settings: CodeSettings, { document, record, options }: PayloadContext): PayloadResult {
  const { payload } = settings;
  const value = substituteTokens(payload, record);
  if (settings.type === 'qr' || !isGtinSymbology(settings.symbology)) {
    const problem = findTextProblem(settings, value);
    return problem ? rejectPayload(problem) : { status: 'ok', data: value, text: value };
  }
  const { symbology, shortValueFix } = settings;
  if (value === payload) return resolveGtin(symbology, value, options);
  const column = getPayloadColumn(payload, document.dataSource);
  return resolveMergedGtin({ symbology, mergedValue: value, column, shortValueFix }, options);
}

/** Returns what a scanner should read from a barcode or QR element for one record, or why it cannot be encoded. */
export function resolvePayload(settings: CodeSettings, context: PayloadContext): PayloadResult {
  const { payload } = settings;
  const lostDigits = findLostDigits(payload, context.record);
  if (lostDigits) return rejectPayload(lostDigits);
  if (getCodeType(settings) === 'gs1-128') return resolveGs1Payload(payload, context.record, context.options);

  const result = resolveValue(settings, context);
  const isProblemMerged = result.status === 'invalid' && getTokenNames(payload).length > 0;
  return isProblemMerged ? rejectPayload(omitPayloadFix(result.problem)) : result;
}

/** Validates a payload that has no tokens. */
export function validatePayload(
  symbology: SymbologyId,
  payload: string,
  options: PayloadOptions = {},
): PayloadProblem | null {
  const result = resolvePayload(
    { type: 'barcode', symbology, payload, shortValueFix: null },
    { document: { dataSource: null }, record: EMPTY_RECORD, options },
  );
  return result.status === 'invalid' ? result.problem : null;
}
