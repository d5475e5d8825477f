import { SYSTEM_LANGUAGE } from '../../../src/domain/settings';
import { resolveLanguage, resolveLocale } from '../../../src/shared/i18n/languages';

test('a chosen language overrides the phone’s', () => {
  expect(resolveLanguage('vi', ['es-MX'])).toBe('vi');
});

test('the phone’s language is matched without its region', () => {
  expect(resolveLanguage(SYSTEM_LANGUAGE, ['es-419'])).toBe('es');
});

test('the phone’s most preferred supported language is used', () => {
  expect(resolveLanguage(SYSTEM_LANGUAGE, ['zh-Hant-TW', 'vi-VN', 'en-US'])).toBe('vi');
});

test('a phone with no supported language gets English', () => {
  expect(resolveLanguage(SYSTEM_LANGUAGE, ['de-DE'])).toBe('en');
});

test('an unsupported stored language falls back to the phone’s', () => {
  expect(resolveLanguage('fr', ['es-MX'])).toBe('es');
});

test('the locale takes the phone’s region for that language', () => {
  expect(resolveLocale('es', ['en-US', 'es-MX'])).toBe('es-MX');
});

test('the locale takes no region from another language', () => {
  expect(resolveLocale('vi', ['en-US'])).toBe('vi');
});
