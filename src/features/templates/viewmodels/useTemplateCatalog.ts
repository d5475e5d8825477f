import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../../../shared/i18n/languages';
import { CATALOG_BY_LANGUAGE, type TemplateCatalog } from '../data';

/** The templates in the app's language. */
export function useTemplateCatalog(): TemplateCatalog {
  const { i18n } = useTranslation();
  return CATALOG_BY_LANGUAGE[resolveLanguage(i18n.language, [])];
}
