import bwipJs from 'bwip-js/browser';
import fc from 'fast-check';
import { computeCheckDigit, expandUpcE } from './checkDigit';

const SEEDED = { seed: 20270304 };

describe('computeCheckDigit', () => {
  it.each([
    ['400638133393', 1],
    ['04123456789', 1],
    ['9638507', 4],
    ['1952123400001', 0],
    ['39521234000000001', 4],
  ])('gives %s the check digit %i', (digits, checkDigit) => {
    expect(computeCheckDigit(digits)).toBe(checkDigit);
  });

  it.each([
    ['ean13', /^\d{12}$/],
    ['ean8', /^\d{7}$/],
    ['upca', /^\d{11}$/],
    ['itf14', /^\d{13}$/],
  ])('gives the %s check digit that bwip-js accepts', (encoderName, pattern) => {
    const property = fc.property(fc.stringMatching(pattern), (digits) => {
      expect(() => bwipJs.raw(encoderName, digits + computeCheckDigit(digits), '')).not.toThrow();
    });
    fc.assert(property, SEEDED);
  });

  it('changes whenever one digit is mistyped', () => {
    const mistake = fc.record({
      digits: fc.stringMatching(/^\d{17}$/),
      index: fc.integer({ min: 0, max: 16 }),
      offset: fc.integer({ min: 1, max: 9 }),
    });
    const property = fc.property(mistake, ({ digits, index, offset }) => {
      const mistypedDigits = digits.slice(0, index) + ((Number(digits[index]) + offset) % 10) + digits.slice(index + 1);
      expect(computeCheckDigit(mistypedDigits)).not.toBe(computeCheckDigit(digits));
    });
    fc.assert(property, SEEDED);
  });
});

describe('expandUpcE', () => {
  it.each([
    ['0123450', '01200000345'],
    ['0123452', '01220000345'],
    ['0123453', '01230000045'],
    ['0123454', '01234000005'],
    ['0123456', '01234500006'],
  ])('expands %s to %s', (digits, upcADigits) => {
    expect(expandUpcE(digits)).toBe(upcADigits);
  });
});
