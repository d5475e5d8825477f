import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts';
import { createFormatters, type Formatters } from './formatters';
import { resolveLocale } from './languages';

// Constructing an Intl formatter crosses into native code on Hermes, so every row shares one set.
const formattersByLanguage = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const formatters =
    formattersByLanguage.get(i18n.language) ??
    createFormatters(resolveLocale(i18n.language, device.getLanguageTags()), t);
  formattersByLanguage.set(i18n.language, formatters);
  return formatters;
}
