import { buildElement } from '../../test/support/documents';
import { createI18n } from './createI18n';
import { getElementName } from './elementNames';

const { t } = createI18n();

it.each([
  ['its own name', { type: 'text', name: 'Title' }, 'Title'],
  ['its text on one line', { type: 'text', content: ' Cherry\njam ' }, 'Cherry jam'],
  ['the first 40 whole characters of its text', { type: 'text', content: '𠮷'.repeat(41) }, `${'𠮷'.repeat(40)}…`],
  ['its type when it has no text', { type: 'text', content: ' ' }, 'Text'],
  ['its symbology', { type: 'barcode' }, 'EAN-13'],
  ['its shape', { type: 'shape', shape: 'star' }, 'Star'],
])('names an element by %s', (_description, fields, expectedName) => {
  expect(getElementName(t, buildElement(fields))).toBe(expectedName);
});
