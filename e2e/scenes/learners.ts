import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support/scene';
import { getButton, getField, getHeading, openTab } from '../support/test';

export async function openLearners(page: Page, t: TFunction) {
  await openTab(page, t('common.tabs.settings'));
  await getButton(page, new RegExp(`^${t('learners.title')}`)).click();
}

export async function openLearner(page: Page, t: TFunction, name: string) {
  await openLearners(page, t);
  await getButton(page, new RegExp(`^${name}`))
    .first()
    .click();
}

async function openMenu(page: Page, t: TFunction) {
  await openLearner(page, t, 'Sam');
  await getButton(page, t('common.more')).click();
}

async function addLearner(page: Page, t: TFunction, name: string) {
  await openLearners(page, t);
  await getButton(page, t('common.newLearner')).click();
  await getField(page, t('common.name')).fill(name);
  await getButton(page, t('common.add')).click();
}

/** Opens Sam a second time by way of a procedure, deletes Sam there, and returns to the first. */
async function openDeletedLearner(page: Page, t: TFunction) {
  await openLearner(page, t, 'Sam');
  await getButton(page, /^Close the register/).click();
  await getButton(page, /^Sam/).click();
  await getButton(page, t('common.more')).click();
  await getButton(page, t('learners.delete.action')).click();
  await getButton(page, t('common.delete')).click();
  await getButton(page, t('viewer.execute')).waitFor();
  await getButton(page, t('common.back')).click();
  await getHeading(page, t('learners.missing.title')).waitFor();
}

export const learnersScenes: Scene[] = [
  { name: 'learners-empty', open: openLearners },
  { name: 'learners', query: 'sample', open: openLearners },
  { name: 'learners-long', query: 'sample=long', open: openLearners },
  { name: 'learners-duplicate', query: 'sample', open: (page, t) => addLearner(page, t, 'sam') },
  { name: 'learners-grid', query: 'sample', open: (page, t) => openLearner(page, t, 'Sam') },
  {
    name: 'learners-grid-long',
    query: 'sample=long',
    open: (page, t) => openLearner(page, t, 'María'),
  },
  {
    name: 'learners-grid-empty',
    open: async (page, t) => {
      await addLearner(page, t, 'Sam');
      await getButton(page, /^Sam/).click();
    },
  },
  { name: 'learners-missing', query: 'sample', open: openDeletedLearner },
  { name: 'learners-menu', query: 'sample', open: openMenu },
  {
    name: 'learners-rename',
    query: 'sample',
    open: async (page, t) => {
      await openMenu(page, t);
      await getButton(page, t('common.rename')).click();
    },
  },
  {
    name: 'learners-delete',
    query: 'sample',
    open: async (page, t) => {
      await openMenu(page, t);
      await getButton(page, t('learners.delete.action')).click();
    },
  },
];
