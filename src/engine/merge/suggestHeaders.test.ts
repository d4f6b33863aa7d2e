import { suggestHeaders, suggestQuantityHeaders } from './suggestHeaders';

const HEADERS = ['Product name', 'name', 'Price', 'best_before', 'Catégorie', 'EAN', 'A'];

it.each([
  ['Name', ['name', 'Product name']],
  ['Prcie', ['Price']],
  ['Best Before', ['best_before']],
  ['categorie', ['Catégorie']],
  ['ＥＡＮ', ['EAN']],
  ['Allergens', []],
  ['B', []],
])('suggests for %s the headers %j', (field, expectedHeaders) => {
  expect(suggestHeaders(field, HEADERS)).toEqual(expectedHeaders);
});

it('suggests the headers that name a quantity', () => {
  expect(suggestQuantityHeaders(['Country', 'Order qty', 'Discount', 'Menge', '枚数'])).toEqual([
    'Order qty',
    'Menge',
    '枚数',
  ]);
});
