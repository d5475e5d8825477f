import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../shared/contexts';
import { useShopState } from '../shared/hooks/useShopState';
import { resolveLanguage } from '../shared/i18n/languages';

/** Keeps i18next on the stored language. */
export function useLanguageSetting(): void {
  const { i18n } = useTranslation();
  const { device } = useServices();
  const setting = useShopState((state) => state.settings.language);

  useLayoutEffect(() => {
    const language = resolveLanguage(setting, device.getLanguageTags());
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [device, i18n, setting]);
}
