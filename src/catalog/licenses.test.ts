import { dependencies } from '../../package.json';
import { FONT_FAMILIES } from '../engine/text/fontFamilies';
import { groups } from './licenses.json';

// After a failure, run `npm run generate-licenses`.

function listMissingNames(expectedNames, entries) {
  return expectedNames.filter((name) => !entries.some((entry) => entry.name === name));
}

it('has the licence of every library that the app depends on', () => {
  const libraryNames = Object.keys(dependencies).filter((name) => !name.startsWith('@expo-google-fonts/'));
  expect(listMissingNames(libraryNames, groups.libraries)).toEqual([]);
});

it('has the licence of every label font', () => {
  const familyNames = Object.values(FONT_FAMILIES).map(({ name }) => name);
  expect(listMissingNames(familyNames, groups.fonts)).toEqual([]);
});
