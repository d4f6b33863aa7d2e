import { compareScan, getScannedText } from './compareScan';

describe('getScannedText', () => {
  it("prefers Android's raw value to its display value", () => {
    expect(getScannedText({ data: 'Shop secret', raw: 'WIFI:S:Shop;P:secret;;' })).toBe('WIFI:S:Shop;P:secret;;');
  });

  it.each([undefined, null, 'null'])('uses the display value when the raw value is %p', (raw) => {
    expect(getScannedText({ data: 'A-0001', raw })).toBe('A-0001');
  });

  it('gives null for a frame without a value', () => {
    expect(getScannedText({ data: 'null', raw: 'null' })).toBeNull();
  });
});

describe('compareScan', () => {
  it.each([
    ['upca', '041234567891', '0041234567891'],
    ['ean13', '0041234567891', '041234567891'],
    ['itf14', '04006381333931', '4006381333931'],
    ['upce', '01234565', '01234565'],
    ['upce', '01234565', '0012345000065'],
    ['gs1-128', '00395212340000000014', ']C100395212340000000014'],
    ['gs1-128', '10A1\u001d17270331', '10A117270331'],
    ['gs1-128', '10A1\u001d17270331', '\u001d10A1\u001d17270331'],
    ['codabar', 'A1234B', '1234'],
    ['qr', 'Größe 茶', 'Größe 茶'],
  ])('matches the %s %j with the scan %j', (codeType, expectedData, scannedText) => {
    expect(compareScan(codeType, expectedData, scannedText).status).toBe('match');
  });

  it.each([
    ['code128', '0042', '42'],
    ['code128', 'abc', 'ABC'],
    ['codabar', 'A1234B', 'C1234D'],
    ['ean13', '0000000000017', '17'],
    ['upca', '041234567891', '1041234567891'],
  ])('does not match the %s %j with the scan %j', (codeType, expectedData, scannedText) => {
    expect(compareScan(codeType, expectedData, scannedText).status).toBe('mismatch');
  });

  it('marks the digits that differ', () => {
    expect(compareScan('ean13', '2041735013284', '2041735017688')).toEqual({
      status: 'mismatch',
      expected: { text: '2041735013284', differingIndexes: [9, 10, 12] },
      scanned: { text: '2041735017688', differingIndexes: [9, 10, 12] },
    });
  });

  it('restores the zero that iOS drops before it marks a difference', () => {
    expect(compareScan('ean13', '0041234567891', '041234567884').scanned).toEqual({
      text: '0041234567884',
      differingIndexes: [11, 12],
    });
  });

  it('marks only the inserted characters, counted in code points', () => {
    const { expected, scanned } = compareScan('qr', '🍵 BIN-42', '🍵 BIN-0042');
    expect([expected.differingIndexes, scanned.differingIndexes]).toEqual([[], [6, 7]]);
  });
});
