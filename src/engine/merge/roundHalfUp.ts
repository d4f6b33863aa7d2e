/** The precision that spreadsheets calculate with. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Rounds halves away from zero as written in decimal: 1.005 gives 1.01, although its binary value is below 1.005. */
export function roundHalfUp(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  const scaledMagnitude = Number((Math.abs(value) * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return (Math.sign(value) * Math.round(scaledMagnitude)) / scale;
}
