export const LANGUAGES = ['en', 'es', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language in its own words. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  vi: 'Tiếng Việt',
};

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** The chosen language, else the phone's most preferred supported one, else English. */
export function resolveLanguage(setting: string, deviceLanguageTags: readonly string[]): Language {
  return [setting, ...deviceLanguageTags].map(findLanguage).find(Boolean) ?? 'en';
}

/** The locale for dates and numbers: `language`, with the phone's region if it has one for it. */
export function resolveLocale(language: string, deviceLanguageTags: readonly string[]): string {
  return deviceLanguageTags.find((tag) => findLanguage(tag) === language) ?? language;
}
