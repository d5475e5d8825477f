import { en } from '../../../src/shared/i18n/en';
import { es } from '../../../src/shared/i18n/es';
import { type Language, LANGUAGES } from '../../../src/shared/i18n/languages';
import { vi } from '../../../src/shared/i18n/vi';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS: Record<Language, string[]> = {
  en: ['one', 'other'],
  es: ['one', 'other'],
  vi: ['other'],
};

function listEntries(resource: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${key}`, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

const ENTRIES = { en: listEntries(en), es: listEntries(es), vi: listEntries(vi) };
const englishTextByKey = new Map(ENTRIES.en);

/** The English keys, with each plural key in the forms that `language` has. */
function listExpectedKeys(language: Language) {
  const keys = ENTRIES.en.flatMap(([key]) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`))
      : [key],
  );
  return [...new Set(keys)];
}

function formatPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

describe.each(LANGUAGES)('%s', (language) => {
  const entries = ENTRIES[language];
  const keys = entries.map(([key]) => key);
  const expectedKeys = listExpectedKeys(language);

  test('has every key, in each of its plural forms', () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has no blank text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has only composed characters', () => {
    expect(entries.filter(([, text]) => text !== text.normalize('NFC'))).toEqual([]);
  });
});

test.each(['es', 'vi'] as const)('%s has exactly the placeholders of English', (language) => {
  const mismatchedEntries = ENTRIES[language].filter(
    ([key, text]) =>
      formatPlaceholders(text) !== formatPlaceholders(englishTextByKey.get(key) ?? ''),
  );

  expect(mismatchedEntries).toEqual([]);
});
