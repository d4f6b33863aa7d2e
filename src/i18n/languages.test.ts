import { matchLanguage } from './languages';

it.each([
  ['ja-JP', 'JP', 'ja'],
  ['de-CH', 'CH', 'de'],
  ['zh-Hans-HK', 'HK', 'zh-Hans'],
  ['zh-Hant-CN', 'CN', 'zh-Hant'],
  ['zh-TW', 'US', 'zh-Hant'],
  ['zh-SG', 'SG', 'zh-Hans'],
  ['zh', 'MO', 'zh-Hant'],
  ['zh', null, 'zh-Hans'],
  ['pt-BR', 'BR', 'en'],
])('resolves %s in region %s to %s', (languageTag, regionCode, expectedLanguage) => {
  expect(matchLanguage([{ languageTag, regionCode }])).toBe(expectedLanguage);
});

it('skips preferred languages that the app does not have', () => {
  expect(matchLanguage([{ languageTag: 'it-CH' }, { languageTag: 'fr-CH' }])).toBe('fr');
});
