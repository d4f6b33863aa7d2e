const ZERO_CHARACTER_CODE = 48;

/** Returns the GS1 modulo-10 check digit of `digits`, which are weighted 3, 1, 3, … from the right. */
export function computeCheckDigit(digits: string): number {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    const weight = (digits.length - index) % 2 === 1 ? 3 : 1;
    sum += weight * (digits.charCodeAt(index) - ZERO_CHARACTER_CODE);
  }
  return (10 - (sum % 10)) % 10;
}

/** Returns the 11 UPC-A digits, without a check digit, that the first seven digits of a UPC-E abbreviate. */
export function expandUpcE(digits: string): string {
  const lastDigit = digits[6];
  if (lastDigit <= '2') return `${digits.slice(0, 3)}${lastDigit}0000${digits.slice(3, 6)}`;
  if (lastDigit === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}`;
  if (lastDigit === '4') return `${digits.slice(0, 5)}00000${digits[5]}`;
  return `${digits.slice(0, 6)}0000${lastDigit}`;
}
