import { createI18n } from '../../../src/shared/i18n/createI18n';
import { createFormatters, formatClock } from '../../../src/shared/i18n/formatters';
import { resolveLanguage } from '../../../src/shared/i18n/languages';

const CURRENT_YEAR = new Date().getFullYear();

function createLocaleFormatters(locale: string) {
  return createFormatters(locale, createI18n(resolveLanguage(locale, [])).t);
}

/** 8 January at 21:04 local time. */
function createTimestamp(year: number = CURRENT_YEAR) {
  return new Date(year, 0, 8, 21, 4).toISOString();
}

test.each([
  ['en-GB', '8 Jan'],
  ['en-US', 'Jan 8'],
  ['es', '8 ene'],
  ['vi', '8 thg 1'],
])('a date in %s reads "%s"', (locale, expectedDate) => {
  expect(createLocaleFormatters(locale).formatDate(createTimestamp())).toBe(expectedDate);
});

test('a date in another year includes the year', () => {
  expect(createLocaleFormatters('en-GB').formatDate(createTimestamp(2020))).toBe('8 Jan 2020');
});

test.each([
  ['en-GB', /^21:04$/],
  ['en-US', /^9:04\sPM$/],
])('a time in %s follows the region’s clock', (locale, expectedPattern) => {
  expect(createLocaleFormatters(locale).formatTime(createTimestamp())).toMatch(expectedPattern);
});

test.each([
  ['en', 45_900, '45 s'],
  ['en', 432_000, '7 min 12 s'],
  ['en', 3_720_000, '1 h 2 min'],
  ['es', 432_000, '7 min 12 s'],
  ['vi', 432_000, '7 phút 12 giây'],
  ['vi', 3_720_000, '1 giờ 2 phút'],
])('in %s, %d ms reads "%s"', (locale, durationMs, expectedText) => {
  expect(createLocaleFormatters(locale).formatDuration(durationMs)).toBe(expectedText);
});

test('a negative duration reads as zero', () => {
  expect(createLocaleFormatters('en').formatDuration(-5000)).toBe('0 s');
});

test.each([
  ['en', 1_200, '2 kB'],
  ['en', 48_500_000, '48.5 MB'],
  ['es', 48_500_000, '48,5 MB'],
  ['vi', 1_500_000_000, '1,5 GB'],
])('in %s, %d bytes read "%s"', (locale, byteCount, expectedText) => {
  expect(createLocaleFormatters(locale).formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
  [102, '1:42'],
  [3702, '1:01:42'],
])('a clock at %d seconds reads "%s"', (totalSeconds, expectedText) => {
  expect(formatClock(totalSeconds)).toBe(expectedText);
});

test.each([
  ['en', 0, '0 steps'],
  ['en', 1, '1 step'],
  ['es', 1, '1 paso'],
  ['es', 2, '2 pasos'],
  ['vi', 1, '1 bước'],
  ['vi', 2, '2 bước'],
] as const)('in %s, a step count of %d reads "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('common.stepCount', { count })).toBe(expectedText);
});
