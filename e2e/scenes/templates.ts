import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCard } from '../support/library';
import type { Scene } from '../support/scene';
import { getButton, getHeading } from '../support/test';

async function openShopTypes(page: Page, t: TFunction) {
  await getButton(page, t('common.add')).click();
  await getButton(page, t('library.add.template')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function openBakery(page: Page, t: TFunction) {
  await openShopTypes(page, t);
  await getCard(page, t('templates.shopTypes.bakery')).click();
}

async function openPreview(page: Page, t: TFunction) {
  await openBakery(page, t);
  await getButton(page, new RegExp(t('common.stepCount', { count: 7 })))
    .first()
    .click();
}

export const templatesScenes: Scene[] = [
  { name: 'templates-shop-types', open: openShopTypes },
  { name: 'templates-list', query: 'sample', open: openBakery },
  { name: 'templates-preview', open: openPreview },
  {
    name: 'templates-preview-quiz',
    open: async (page, t) => {
      await openPreview(page, t);
      const heading = getHeading(page, t('templates.quiz', { total: 3 }));
      await heading.evaluate((element) => element.scrollIntoView());
    },
  },
];
