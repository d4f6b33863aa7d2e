import { LANGUAGES } from './languages';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(message = '') {
  return [...new Set(message.match(/\{\{.+?\}\}/g))].sort().join();
}

const englishMessages = new Map(flattenMessages(TRANSLATIONS.en));

describe.each(LANGUAGES)('the %s translation', (language) => {
  const messages = new Map(flattenMessages(TRANSLATIONS[language]));
  const pluralCategories = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const expectedKeys = [...englishMessages.keys()].filter((key) =>
    pluralCategories.includes(PLURAL_SUFFIX.exec(key)?.[1] ?? 'other'),
  );

  it('has a message for every key', () => {
    expect(expectedKeys.filter((key) => !messages.get(key))).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect([...messages.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it('uses the placeholders of the English message', () => {
    const hasOtherPlaceholders = (key) =>
      getPlaceholders(messages.get(key)) !== getPlaceholders(englishMessages.get(key));
    expect(expectedKeys.filter(hasOtherPlaceholders)).toEqual([]);
  });
});
