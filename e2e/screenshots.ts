import type { Page } from '@playwright/test';
import { createI18n } from '../src/shared/i18n/createI18n';
import { SCENES } from './scenes';
import { waitForStableLayout } from './support/scene';
import { openApp, test } from './support/test';

const SMALL_PHONE = { width: 320, height: 568, top: 20, bottom: 0 };
const STANDARD_PHONE = { width: 390, height: 844, top: 47, bottom: 34 };
const LARGE_PHONE = { width: 430, height: 932, top: 59, bottom: 34 };

/** Each variant is one launch, photographed in each of its themes. */
const VARIANTS = [
  {
    name: 'standard',
    language: 'en',
    phone: STANDARD_PHONE,
    fontScale: 1,
    themes: ['light', 'dark'],
  },
  { name: 'small-es', language: 'es', phone: SMALL_PHONE, fontScale: 1, themes: ['light'] },
  { name: 'large-vi', language: 'vi', phone: LARGE_PHONE, fontScale: 1, themes: ['dark'] },
  { name: 'text-200', language: 'en', phone: SMALL_PHONE, fontScale: 2, themes: ['light'] },
] as const;

const LOCALE_BY_LANGUAGE = { en: 'en-GB', es: 'es-MX', vi: 'vi-VN' };

async function setSafeAreaInsets(page: Page, { top, bottom }: typeof SMALL_PHONE) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
}

for (const { name, language, phone, fontScale, themes } of VARIANTS) {
  test.describe(name, () => {
    test.use({
      locale: LOCALE_BY_LANGUAGE[language],
      viewport: { width: phone.width, height: phone.height },
      colorScheme: themes[0],
      deviceScaleFactor: 2,
    });

    for (const scene of SCENES) {
      test(scene.name, async ({ page }) => {
        await setSafeAreaInsets(page, phone);
        await openApp(page, `fontScale=${fontScale}&${scene.query ?? ''}`);
        await scene.open?.(page, createI18n(language).t);

        for (const colorScheme of themes) {
          await page.emulateMedia({ colorScheme });
          await waitForStableLayout(page);
          await page.screenshot({ path: `screenshots/${name}-${colorScheme}/${scene.name}.png` });
        }
      });
    }
  });
}
