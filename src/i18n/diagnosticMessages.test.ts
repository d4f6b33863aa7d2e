import { buildElement } from '../../test/support/documents';
import { validatePayload } from '../engine/barcode/resolvePayload';
import { createI18n } from './createI18n';
import { describePayloadProblem, describeRefusal, getDiagnosticTitle } from './diagnosticMessages';

const { t } = createI18n();

it.each([
  ['ean13', '5901234123450', 'Check digit should be 7'],
  ['ean13', '59012', 'Length must be 13'],
  ['code128', 'é', 'Invalid character'],
  ['gs1-128', '(01)09521234000010', 'AI (01): Check digit should be 3'],
  ['gs1-128', '(01)4006381333931', 'AI (01): Length must be 14. With a leading zero it is 04006381333931.'],
  ['gs1-128', '(17)271331', 'AI (17): Must be a real date, as YYMMDD'],
])('describes the problem of the %s payload %s', (symbology, payload, expectedMessage) => {
  expect(describePayloadProblem(t, validatePayload(symbology, payload, { validateGs1: true }))).toBe(expectedMessage);
});

it.each([
  ['symbolDoesNotFit', 'barcode', 'Barcode does not fit'],
  ['symbolDoesNotFit', 'qr', 'QR code does not fit'],
  ['quietZoneCovered', 'qr', 'Quiet zone covered'],
])('titles %s in an element of type %s', (code, type, expectedTitle) => {
  expect(getDiagnosticTitle(t, { code }, buildElement({ type }))).toBe(expectedTitle);
});

it('names the row and the value of an invalid quantity', () => {
  const problems = [{ code: 'invalidQuantity', rowIndex: 3, value: '-1' }];
  expect(describeRefusal(t, { code: 'invalidQuantities', problems })).toBe(
    'The quantity in row 4 is “-1”. Use a whole number, 0 or more.',
  );
});
