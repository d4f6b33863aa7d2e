import { buildDocument } from '../../../test/support/documents';
import { SYMBOLOGY_IDS } from '../document/elementSchema';
import { createRecordSet } from '../merge/records';
import { resolvePayload, validatePayload } from './resolvePayload';
import { SYMBOLOGIES } from './symbologies';

const PRO = { validateGs1: true };

/** Resolves one element for each value of a `Code` column, and returns the data or the problem of each. */
function resolveColumn(fields, values, options = {}) {
  const document = buildDocument({
    elements: [{ type: 'barcode', payload: '{{Code}}', ...fields }],
    dataSource: { headers: ['Code', 'Lot (10)'], rows: values.map((value) => [value, 'L7']) },
  });
  const records = createRecordSet(document.dataSource, { outputDate: new Date(0), formatDate: String });
  return values.map((_, index) => {
    const result = resolvePayload(document.elements[0], { document, record: records.getRecord(index), options });
    return result.status === 'ok' ? result.data : result.problem;
  });
}

function resolveTyped(symbology, payload, options = {}) {
  return resolveColumn({ symbology, payload }, [''], options)[0];
}

describe('typed payloads', () => {
  it.each(SYMBOLOGY_IDS)('accepts the sample payload of %s', (symbology) => {
    expect(validatePayload(symbology, SYMBOLOGIES[symbology].samplePayload, PRO)).toBeNull();
  });

  it.each(SYMBOLOGY_IDS)('reports an empty %s', (symbology) => {
    expect(validatePayload(symbology, '')).toEqual({ code: 'empty' });
  });

  it.each([
    ['ean13', '400638133393', '4006381333931'],
    ['ean8', '9638507', '96385074'],
    ['upca', '04123456789', '041234567891'],
    ['upce', '0123456', '01234565'],
    ['itf14', '1952123400001', '19521234000010'],
  ])('appends the check digit to the %s %s', (symbology, payload, data) => {
    expect(resolveTyped(symbology, payload)).toBe(data);
  });

  it('reports the expected check digit, its index and the fixed payload', () => {
    expect(validatePayload('ean13', '4006381333932')).toEqual({
      code: 'wrongCheckDigit',
      expectedDigit: 1,
      value: '4006381333932',
      correctedValue: '4006381333931',
      characterIndex: 12,
      fixedPayload: '4006381333931',
    });
  });

  it('outputs the right check digit when the user overrides a wrong one', () => {
    expect(resolveTyped('ean13', '4006381333932', { correctCheckDigits: true })).toBe('4006381333931');
  });

  it.each([
    ['ean13', '40063813', 13],
    ['ean13', '400638133393112', 13],
    ['upca', '01234565', 12],
    ['itf14', '123', 14],
    ['ean8', '123456', 8],
  ])('reports the length of the %s %s', (symbology, payload, expectedLength) => {
    expect(validatePayload(symbology, payload)).toEqual({ code: 'wrongLength', expectedLength });
  });

  it.each([
    ['ean13', '40063813339X1', 'X', 11, undefined],
    ['ean13', '4 006381 333931', ' ', 1, '4006381333931'],
    ['ean8', '９６３８５０７４', '９', 0, '96385074'],
    ['code128', 'é', 'é', 0, 'e'],
    ['code128', 'Tea 🍵', '🍵', 4, undefined],
    ['code39', 'Bin 7', 'i', 1, 'BIN 7'],
    ['code93', 'A*B', '*', 1, undefined],
    ['codabar', 'A12B34C', 'B', 3, undefined],
    ['datamatrix', 'A\ud83c', '\ud83c', 1, undefined],
  ])('locates the invalid character in the %s %j', (symbology, payload, character, characterIndex, fixedPayload) => {
    const expectedProblem = { code: 'invalidCharacter', character, characterIndex, fixedPayload };
    expect(validatePayload(symbology, payload)).toEqual(expectedProblem);
  });

  it('accepts ASCII control characters in Code 128', () => {
    expect(validatePayload('code128', 'A\u0000\t\u007f')).toBeNull();
  });

  it('rejects a UPC-E that does not start with 0', () => {
    expect(validatePayload('upce', '1123456')).toEqual({ code: 'wrongNumberSystem', characterIndex: 0 });
  });

  it.each([
    ['1234', 'A1234A'],
    ['B1234', 'B1234A'],
  ])('offers start and stop letters for the Codabar %s', (payload, fixedPayload) => {
    expect(validatePayload('codabar', payload)).toEqual({ code: 'missingStartStop', fixedPayload });
  });

  it('names the length limit of a linear symbol', () => {
    expect(validatePayload('code128', 'A'.repeat(501))).toEqual({ code: 'tooLong', maxLength: 500 });
  });

  it('accepts a QR up to the capacity of its error correction level', () => {
    const payloads = ['a'.repeat(1273), 'a'.repeat(1274)];
    expect(resolveColumn({ type: 'qr', ecLevel: 'H' }, payloads)).toEqual([payloads[0], { code: 'exceedsCapacity' }]);
  });

  it('accepts a Data Matrix of up to 3,116 digits', () => {
    const payloads = ['7'.repeat(3116), '7'.repeat(3117)];
    expect(resolveColumn({ symbology: 'datamatrix' }, payloads)).toEqual([payloads[0], { code: 'exceedsCapacity' }]);
  });
});

describe('merged GTINs', () => {
  it('drops a leading apostrophe, spaces and hyphens', () => {
    const values = ["'4006381333931", ' 4 006381\u00a0333931 ', '400-638133-3931'];
    expect(resolveColumn({}, values)).toEqual(['4006381333931', '4006381333931', '4006381333931']);
  });

  it('reports each wrong check digit without offering to replace the token', () => {
    expect(resolveColumn({}, ['2001234567890', '2001234567891'])).toEqual([
      { code: 'wrongCheckDigit', expectedDigit: 3, value: '2001234567890', correctedValue: '2001234567893' },
      { code: 'wrongCheckDigit', expectedDigit: 3, value: '2001234567891', correctedValue: '2001234567893' },
    ]);
  });

  it.each([
    [{ symbology: 'ean13' }, '2.00123E+12'],
    [{ symbology: 'code128' }, '2,00123E+12'],
    [{ symbology: 'gs1-128', payload: '(00){{Code}}' }, '3.95212E+17'],
    [{ type: 'qr', payload: 'https://example.com/{{Code}}' }, '2E+12'],
  ])('reports the digits that a spreadsheet lost in %j', (fields, value) => {
    expect(resolveColumn(fields, [value])).toEqual([{ code: 'lostDigits', value }]);
  });

  it('asks before it completes a value that is valid with a leading zero', () => {
    expect(resolveColumn({ symbology: 'upca' }, ['41234567891'])).toEqual([
      { code: 'lostLeadingZeros', value: '41234567891', restoredValue: '041234567891', completedValue: '412345678910' },
    ]);
  });

  it('offers only leading zeros for a value that is two digits short', () => {
    expect(resolveColumn({ symbology: 'upca' }, ['1234567895'])).toEqual([
      { code: 'lostLeadingZeros', value: '1234567895', restoredValue: '001234567895', completedValue: null },
    ]);
  });

  it('adds check digits when only half of the short values are valid with a leading zero', () => {
    expect(resolveColumn({ symbology: 'upca' }, ['41234567891', '41234567890'])).toEqual([
      '412345678910',
      '412345678903',
    ]);
  });

  it('asks about every short value when more than half are valid with a leading zero', () => {
    const results = resolveColumn({ symbology: 'upca' }, ['41234567891', '36000291452', '41234567890', '412345678903']);
    expect(results.map((result) => result.code ?? result)).toEqual([
      'lostLeadingZeros',
      'lostLeadingZeros',
      'lostLeadingZeros',
      '412345678903',
    ]);
  });

  it.each([
    ['restoreLeadingZeros', '041234567891'],
    ['addCheckDigits', '412345678910'],
  ])('applies the stored choice %s', (shortValueFix, data) => {
    expect(resolveColumn({ symbology: 'upca', shortValueFix }, ['41234567891'])).toEqual([data]);
  });

  it('does not turn an empty cell into zeros', () => {
    expect(resolveColumn({ shortValueFix: 'restoreLeadingZeros' }, [''])).toEqual([{ code: 'empty' }]);
  });

  it('adds the check digit to a typed prefix and a merged item number', () => {
    expect(resolveColumn({ symbology: 'upca', payload: '412345{{Code}}' }, ['67891'])).toEqual(['412345678910']);
  });
});

describe('GS1-128', () => {
  it('separates only the variable-length values that another value follows', () => {
    expect(resolveTyped('gs1-128', '(01)09521234000013(10)A1(17)270331(21)7')).toBe(
      '010952123400001310A1\u001d17270331217',
    );
  });

  it('appends the check digit to a 17-digit SSCC', () => {
    expect(resolveTyped('gs1-128', '(00)39521234000000001')).toBe('00395212340000000014');
  });

  it('offers a leading zero for 13 digits in (01), also without GS1 validation', () => {
    expect(validatePayload('gs1-128', '(01)4006381333931(10)A1')).toEqual({
      code: 'missingLeadingZero',
      ai: '01',
      correctedValue: '04006381333931',
      fixedPayload: '(01)04006381333931(10)A1',
    });
  });

  it('offers the leading zero in front of a token', () => {
    const [problem] = resolveColumn({ symbology: 'gs1-128', payload: '(02){{Code}}' }, ['400-6381333931']);
    expect(problem.fixedPayload).toBe('(02)0{{Code}}');
  });

  it('never reads an AI from a merged value', () => {
    expect(resolveColumn({ symbology: 'gs1-128', payload: '(10){{Code}}' }, ['A(17)99'], PRO)).toEqual(['10A(17)99']);
  });

  it('never reads an AI from a column name', () => {
    expect(resolveTyped('gs1-128', '(10){{Lot (10)}}')).toBe('10L7');
  });

  it.each([
    ['0109521234000013', 0],
    ['(01)09521234000013(10', 18],
    ['(10)A)', 5],
  ])('locates the syntax error in %s', (payload, characterIndex) => {
    expect(validatePayload('gs1-128', payload)).toEqual({ code: 'invalidAiSyntax', characterIndex });
  });

  it('counts AIs and separators towards the limit of 48 characters', () => {
    const payload = `(10)${'A'.repeat(20)}(91)${'B'.repeat(23)}`;
    expect([validatePayload('gs1-128', payload), validatePayload('gs1-128', `${payload}B`)]).toEqual([
      null,
      { code: 'tooLong', maxLength: 48 },
    ]);
  });

  it('skips the AI checks without GS1 validation', () => {
    expect(validatePayload('gs1-128', '(01)09521234000014(17)271301')).toBeNull();
  });

  it.each([
    ['(05)12', { code: 'unknownAi', ai: '05' }],
    ['(10)A1(21)', { code: 'empty', ai: '21' }],
    ['(01)095212', { code: 'wrongLength', ai: '01', expectedLength: 14 }],
    ['(3103)12', { code: 'wrongLength', ai: '3103', expectedLength: 6 }],
    ['(422)27', { code: 'valueTooShort', ai: '422' }],
    [`(10)${'A'.repeat(21)}`, { code: 'valueTooLong', ai: '10' }],
    ['(10)A1(37)1O', { code: 'invalidCharacter', ai: '37', character: 'O', characterIndex: 11 }],
    ['(10)A 1', { code: 'invalidCharacter', ai: '10', character: ' ', characterIndex: 5, fixedPayload: '(10)A1' }],
    ['(17)271301', { code: 'invalidDate', ai: '17' }],
    ['(10)A1(11)270229', { code: 'invalidDate', ai: '11' }],
    ['(422)999', { code: 'unknownCountry', ai: '422' }],
    ['(7003)2703312560', { code: 'invalidValue', ai: '7003' }],
    ['(10)A(10)B', { code: 'repeatedAi', ai: '10' }],
    ['(01)09521234000013(02)09521234000013', { code: 'exclusiveAis', ai: '02', otherAi: '01' }],
    ['(3102)000125(3103)001250', { code: 'exclusiveAis', ai: '3103', otherAi: '3102' }],
  ])('names the AI and the problem in %s', (payload, problem) => {
    expect(validatePayload('gs1-128', payload, PRO)).toEqual(problem);
  });

  it('reports the expected check digit of a key and fixes it in place', () => {
    expect(validatePayload('gs1-128', '(17)270331(01)09521234000014(10)A1', PRO)).toEqual({
      code: 'wrongCheckDigit',
      ai: '01',
      expectedDigit: 3,
      value: '09521234000014',
      correctedValue: '09521234000013',
      characterIndex: 27,
      fixedPayload: '(17)270331(01)09521234000013(10)A1',
    });
  });

  it.each([
    ['(00)395212340000000015(01)09521234000014', '003952123400000000140109521234000013'],
    ['(253)9521234000010ABC', '2539521234000013ABC'],
    ['(255)952123400001077', '255952123400001377'],
    ['(8003)09521234000010ABC', '800309521234000013ABC'],
    ['(8006)095212340000100102', '8006095212340000130102'],
    ['(8026)095212340000100102', '8026095212340000130102'],
  ])('corrects every check digit of %s when the user overrides them', (payload, data) => {
    expect(resolveTyped('gs1-128', payload, { ...PRO, correctCheckDigits: true })).toBe(data);
  });
});
