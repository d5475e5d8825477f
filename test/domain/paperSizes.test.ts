import { getDefaultPaperName } from '../../src/domain/paperSizes';

test.each([
  [['en-US'], 'letter'],
  [['es-MX'], 'letter'],
  [['zh-Hant-CA'], 'letter'],
  [['vi', 'en-US'], 'letter'],
  [['es-ES', 'en-US'], 'a4'],
  [['vi-VN'], 'a4'],
  [['en'], 'a4'],
])('the language tags %j default to %s paper', (languageTags, expectedPaperName) => {
  expect(getDefaultPaperName(languageTags)).toBe(expectedPaperName);
});
