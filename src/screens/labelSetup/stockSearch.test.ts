import { createI18n } from '../../i18n/createI18n';
import { listStockGroups, searchStocks } from './stockSearch';

const t = createI18n().getFixedT('en');

it.each([
  ['herma', ['4360', '4476', '4477']],
  ['7160', ['L7160']],
  ['51', ['L7651', '5160', '5163', '5164', '5167']],
  ['30252', ['99010']],
  ['63,5 x 38,1 mm', ['L7160']],
  ['99.1×38.1', ['L7163']],
  ['102x152', ['4x6']],
  ['4x6', ['4x6']],
  ['2 x 4', ['5163']],
  ['1" x 2-5/8"', ['5160']],
  ['1/2 x 1 3/4 in', ['5167']],
  ['60 mm', ['4477']],
  ['avery 5160', ['5160']],
  ['dk-11201', ['DK-11201']],
  ['a4 circle', ['4476', '4477']],
  ['acme', []],
])('finds the stocks for "%s"', (query, expectedCodes) => {
  expect(searchStocks(t, 'a4', query).flatMap(({ stocks }) => stocks.map(({ code }) => code))).toEqual(expectedCodes);
});

it('lists the sheets of the region first', () => {
  expect(listStockGroups('letter').map(({ media }) => media)).toEqual(['letter', 'roll', 'a4']);
});
