import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCard, getCategoryHeader, liftCard, openRowMenu } from '../support/library';
import type { Scene } from '../support/scene';
import { getButton, getField } from '../support/test';

function search(query: string) {
  return (page: Page, t: TFunction) => getField(page, t('library.search.label')).fill(query);
}

function openCardMenu(page: Page) {
  return openRowMenu(getCard(page, 'Clean the espresso machine'));
}

function openCategoryMenu(page: Page) {
  return openRowMenu(getCategoryHeader(page, 'Kitchen'));
}

async function submitNewCategory(page: Page, t: TFunction, name: string) {
  await getButton(page, t('common.add')).click();
  await getButton(page, t('common.newCategory')).click();
  await getField(page, t('common.name')).fill(name);
  await getButton(page, t('common.save')).click();
}

export const libraryScenes: Scene[] = [
  { name: 'library-empty' },
  {
    name: 'library-only-categories',
    open: async (page, t) => {
      await submitNewCategory(page, t, 'Counter');
      await page.getByRole('status').waitFor();
      await page.getByRole('status').waitFor({ state: 'hidden' });
    },
  },
  { name: 'library', query: 'sample', open: (page) => getCategoryHeader(page, 'Kitchen').click() },
  { name: 'library-long', query: 'sample=long' },
  { name: 'library-backup-reminder', query: 'sample=20' },
  { name: 'library-search', query: 'sample', open: search('cl') },
  { name: 'library-no-results', query: 'sample', open: search('croissant') },
  {
    name: 'library-dragging',
    query: 'sample',
    open: (page) => liftCard(page, getCard(page, 'Close the register')),
  },
  {
    name: 'library-add-menu',
    query: 'sample',
    open: (page, t) => getButton(page, t('common.add')).click(),
  },
  { name: 'library-card-menu', query: 'sample', open: openCardMenu },
  {
    name: 'library-move-to',
    query: 'sample',
    open: async (page, t) => {
      await openCardMenu(page);
      await getButton(page, t('library.moveTo')).click();
    },
  },
  {
    name: 'library-move-failed',
    query: 'sample&disk=full',
    open: async (page, t) => {
      await openCardMenu(page);
      await getButton(page, t('common.moveUp')).click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  },
  { name: 'library-category-menu', query: 'sample', open: openCategoryMenu },
  {
    name: 'library-duplicate-category',
    query: 'sample',
    open: (page, t) => submitNewCategory(page, t, 'kitchen'),
  },
  {
    name: 'library-delete-category',
    query: 'sample',
    open: async (page, t) => {
      await openCategoryMenu(page);
      await getButton(page, t('common.delete')).click();
    },
  },
];
