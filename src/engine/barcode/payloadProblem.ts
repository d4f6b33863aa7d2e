/** In a GS1-128 problem with an `ai`, lengths and values are those of that AI's value. */
type ProblemDetail =
  | { code: 'empty' }
  | { code: 'invalidCharacter'; character: string }
  | { code: 'wrongLength'; expectedLength: number }
  | { code: 'tooLong'; maxLength: number }
  // The largest QR or Data Matrix symbol cannot hold the data.
  | { code: 'exceedsCapacity' }
  // The `correctCheckDigits` option outputs `correctedValue` for `value`.
  | { code: 'wrongCheckDigit'; expectedDigit: number; value: string; correctedValue: string }
  // A UPC-E does not start with 0.
  | { code: 'wrongNumberSystem' }
  // A Codabar does not start and end with one of A to D.
  | { code: 'missingStartStop' }
  // A spreadsheet rounded a merged value to scientific notation.
  | { code: 'lostDigits'; value: string }
  // The element needs a `shortValueFix`. `completedValue` is null when adding a check digit gives no valid number.
  | { code: 'lostLeadingZeros'; value: string; restoredValue: string; completedValue: string | null }
  // AI (01) or (02) has 13 digits.
  | { code: 'missingLeadingZero'; correctedValue: string }
  // The payload does not start with an AI in parentheses, or has a parenthesis that encloses none.
  | { code: 'invalidAiSyntax' }
  | { code: 'unknownAi' | 'repeatedAi' | 'valueTooShort' | 'valueTooLong' }
  | { code: 'invalidDate' | 'unknownCountry' | 'invalidValue' }
  | { code: 'exclusiveAis'; otherAi: string };

export type PayloadProblem = ProblemDetail & {
  /** The GS1 application identifier at fault, without parentheses. */
  ai?: string;
  /** UTF-16 index of the offending character in the element's payload. Absent when it came from a record. */
  characterIndex?: number;
  /** A replacement for the element's whole payload that solves this problem. */
  fixedPayload?: string;
};

export interface PayloadOptions {
  /** Checks the length, format, check digit and date of each GS1-128 value. */
  validateGs1?: boolean;
  /** Replaces a wrong check digit instead of reporting it. */
  correctCheckDigits?: boolean;
}

/**
 * `data` is what a scanner reads: it has its check digit, and GS1 data has U+001D separators and no parentheses.
 * `text` is the human-readable form.
 */
export type PayloadResult =
  { status: 'ok'; data: string; text: string } | { status: 'invalid'; problem: PayloadProblem };

export function rejectPayload(problem: PayloadProblem): PayloadResult {
  return { status: 'invalid', problem };
}

/** For a problem in merged data, whose index and fix would not refer to the element's payload. */
export function omitPayloadFix({ characterIndex, fixedPayload, ...problem }: PayloadProblem): PayloadProblem {
  return problem;
}
