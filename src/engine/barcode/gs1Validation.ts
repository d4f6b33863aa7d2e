import bwipJs from 'bwip-js/browser';
import { memoizeByValue } from '../boundedCache';
import { computeCheckDigit } from './checkDigit';
import { formatGs1Text, getPredefinedLength, type Gs1Field } from './gs1Syntax';
import type { PayloadProblem } from './payloadProblem';

const MAX_CACHED_RESULT_COUNT = 100;

/** Index of the check digit in the values that continue after it. In any other value it is the last digit. */
const CHECK_DIGIT_INDEXES: Partial<Record<string, number>> = { 253: 12, 255: 12, 8003: 13, 8006: 13, 8026: 13 };

/** Returns the first error of bwip-js, such as `bwipp.GS1badMonth#3346: AI 17: Invalid month`, or null. */
const findLintError = memoizeByValue(MAX_CACHED_RESULT_COUNT, (text: string): string | null => {
  try {
    bwipJs.raw('gs1-128', text, 'parse');
    return null;
  } catch (error) {
    return String(error);
  }
});

function escapeParentheses(field: Gs1Field): Gs1Field {
  return { ...field, value: field.value.replace(/\(/g, '^040').replace(/\)/g, '^041') };
}

function describeWrongCheckDigit({ ai, value }: Gs1Field): PayloadProblem {
  const characterIndex = CHECK_DIGIT_INDEXES[ai] ?? value.length - 1;
  const expectedDigit = computeCheckDigit(value.slice(0, characterIndex));
  const correctedValue = value.slice(0, characterIndex) + expectedDigit + value.slice(characterIndex + 1);
  return {
    code: 'wrongCheckDigit',
    expectedDigit,
    value,
    correctedValue,
    characterIndex,
    fixedPayload: correctedValue,
  };
}

function describeWrongLength(ai: string, code: 'valueTooShort' | 'valueTooLong'): PayloadProblem {
  const expectedLength = getPredefinedLength(ai);
  return expectedLength === undefined ? { code } : { code: 'wrongLength', expectedLength };
}

function describeLintError(errorCode: string | undefined, field: Gs1Field, otherAi: string): PayloadProblem {
  switch (errorCode) {
    case 'unknownAI':
      return { code: 'unknownAi' };
    case 'valueTooShort':
    case 'valueTooLong':
      return describeWrongLength(field.ai, errorCode);
    case 'notNumeric': {
      const characterIndex = field.value.search(/\D/);
      return { code: 'invalidCharacter', character: field.value[characterIndex], characterIndex };
    }
    case 'badChecksum':
      return describeWrongCheckDigit(field);
    case 'badMonth':
    case 'badDay':
      return { code: 'invalidDate' };
    case 'UnknownCountry':
    case 'UnknownCountryAlpha':
    case 'UnknownCountryOr999':
      return { code: 'unknownCountry' };
    case 'exclusiveAIs':
      return { code: 'exclusiveAis', otherAi };
    case 'repeatedDifferingAIs':
      return { code: 'repeatedAi' };
    default:
      return { code: 'invalidValue' };
  }
}

function findFieldsLintError(fields: readonly Gs1Field[]): string | null {
  return findLintError(formatGs1Text(fields.map(escapeParentheses)));
}

/** Runs the AI checks of bwip-js. The problem's index and fix refer to the value of `field`. */
export function findGs1Problem(fields: readonly Gs1Field[]): { field: Gs1Field; problem: PayloadProblem } | null {
  const message = fields.length > 0 ? findFieldsLintError(fields) : null;
  if (message === null) return null;

  // The field at fault is the last one of the shortest list that fails.
  const earlierProblem = findGs1Problem(fields.slice(0, -1));
  if (earlierProblem) return earlierProblem;
  const field = fields[fields.length - 1];
  const otherAi = fields.find(({ ai }) => ai !== field.ai && message.includes(`(${ai.slice(0, 3)}`))?.ai ?? '';
  return { field, problem: describeLintError(/GS1(\w+)#/.exec(message)?.[1], field, otherAi) };
}
