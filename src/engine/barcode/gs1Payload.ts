import type { MergeRecord } from '../merge/records';
import { getTokenNames, substituteTokens } from '../merge/tokens';
import { findInvalidCharacter, removeDigitSeparators } from './characterSets';
import { computeCheckDigit } from './checkDigit';
import { formatGs1Data, formatGs1Text, parseGs1Payload, type Gs1Field, type Gs1Segment } from './gs1Syntax';
import { findGs1Problem } from './gs1Validation';
import {
  omitPayloadFix,
  rejectPayload,
  type PayloadOptions,
  type PayloadProblem,
  type PayloadResult,
} from './payloadProblem';

/** Counts AIs, values and separators. */
const MAX_DATA_LENGTH = 48;
/** Leaves room for long token names. A longer payload is refused without being parsed. */
const MAX_PAYLOAD_LENGTH = 1000;
const TOO_LONG: PayloadProblem = { code: 'tooLong', maxLength: MAX_DATA_LENGTH };
const SSCC_AI = '00';
const GTIN_AIS = ['01', '02'];

function isMerged(segment: Gs1Segment): boolean {
  return getTokenNames(segment.source).length > 0;
}

function createField(segment: Gs1Segment, record: MergeRecord): Gs1Field {
  const { ai, source, sourceIndex } = segment;
  let value = substituteTokens(source, record);
  if (isMerged(segment) && (ai === SSCC_AI || GTIN_AIS.includes(ai))) value = removeDigitSeparators(value);
  if (ai === SSCC_AI && /^\d{17}$/.test(value)) value += computeCheckDigit(value);
  return { ai, source, sourceIndex, value };
}

/** The checks that apply without GS1 validation. The problem's index and fix refer to `value`. */
function findValueProblem({ ai, value }: Gs1Field): PayloadProblem | null {
  if (value === '') return { code: 'empty' };
  // Thirteen digits are usually a complete EAN-13, which an appended check digit would turn into another product.
  if (GTIN_AIS.includes(ai) && /^\d{13}$/.test(value))
    return { code: 'missingLeadingZero', correctedValue: `0${value}` };
  return findInvalidCharacter('gs1-128', value);
}

function replaceSource(payload: string, { source, sourceIndex }: Gs1Field, newSource: string): string {
  return payload.slice(0, sourceIndex) + newSource + payload.slice(sourceIndex + source.length);
}

/** Names the AI in `problem`, and makes its index and fix refer to `payload` instead of the field's value. */
function locateProblem(payload: string, field: Gs1Field, problem: PayloadProblem): PayloadProblem {
  const { ai } = field;
  if (problem.code === 'missingLeadingZero') {
    return { ...problem, ai, fixedPayload: replaceSource(payload, field, `0${field.source}`) };
  }
  if (isMerged(field)) return { ...omitPayloadFix(problem), ai };

  const { characterIndex, fixedPayload } = problem;
  return {
    ...problem,
    ai,
    characterIndex: characterIndex === undefined ? undefined : field.sourceIndex + characterIndex,
    fixedPayload: fixedPayload === undefined ? undefined : replaceSource(payload, field, fixedPayload),
  };
}

function resolveFields(payload: string, fields: readonly Gs1Field[], options: PayloadOptions): PayloadResult {
  const data = formatGs1Data(fields);
  if (data.length > MAX_DATA_LENGTH) return rejectPayload(TOO_LONG);

  const failure = options.validateGs1 ? findGs1Problem(fields) : null;
  if (!failure) return { status: 'ok', data, text: formatGs1Text(fields) };

  const { field, problem } = failure;
  if (problem.code !== 'wrongCheckDigit' || !options.correctCheckDigits) {
    return rejectPayload(locateProblem(payload, field, problem));
  }
  const correctedFields = fields.map((other) =>
    other === field ? { ...field, value: problem.correctedValue } : other,
  );
  return resolveFields(payload, correctedFields, options);
}

export function resolveGs1Payload(payload: string, record: MergeRecord, options: PayloadOptions): PayloadResult {
  if (payload === '') return rejectPayload({ code: 'empty' });
  if (payload.length > MAX_PAYLOAD_LENGTH) return rejectPayload(TOO_LONG);
  const syntax = parseGs1Payload(payload);
  if (syntax.status === 'invalid')
    return rejectPayload({ code: 'invalidAiSyntax', characterIndex: syntax.characterIndex });

  const fields = syntax.segments.map((segment) => createField(segment, record));
  for (const field of fields) {
    const problem = findValueProblem(field);
    if (problem) return rejectPayload(locateProblem(payload, field, problem));
  }
  return resolveFields(payload, fields, options);
}
