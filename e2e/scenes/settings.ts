import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support/scene';
import { getButton, openTab } from '../support/test';

/** Opens the Settings tab, then presses the row with each of `rowTitles` in turn. */
export async function openSetting(page: Page, t: TFunction, ...rowTitles: string[]) {
  await openTab(page, t('common.tabs.settings'));
  for (const rowTitle of rowTitles) {
    await getButton(page, new RegExp(`^${rowTitle}`)).click();
  }
}

export const settingsScenes: Scene[] = [
  { name: 'settings', query: 'sample', open: openSetting },
  {
    name: 'settings-phone-name',
    open: (page, t) => openSetting(page, t, t('settings.deviceName.title')),
  },
  {
    name: 'settings-language',
    open: (page, t) => openSetting(page, t, t('settings.language.title')),
  },
  { name: 'settings-about', open: (page, t) => openSetting(page, t, t('settings.about.title')) },
  {
    name: 'settings-licenses',
    open: (page, t) =>
      openSetting(page, t, t('settings.about.title'), t('settings.licenses.title')),
  },
  {
    name: 'settings-license-text',
    open: (page, t) =>
      openSetting(page, t, t('settings.about.title'), t('settings.licenses.title'), 'Inter'),
  },
];
