import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCard } from '../support/library';
import { getDeletedStepQuery, getStepQuery } from '../support/longShopLinks';
import type { Scene } from '../support/scene';
import { getButton } from '../support/test';

const SAMPLE_TITLE = 'Close the register';
const LONG_TITLE = 'Deep clean the refrigerated display counter and record';

function openViewer(page: Page, title: string) {
  return getCard(page, title).first().click();
}

function waitForViewer(page: Page, t: TFunction) {
  return getButton(page, t('viewer.execute')).waitFor();
}

async function openHistory(page: Page, t: TFunction, title: string) {
  await openViewer(page, title);
  await page
    .getByRole('heading', { name: t('viewer.runs.title') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

export const viewerScenes: Scene[] = [
  { name: 'viewer', query: 'sample', open: (page) => openViewer(page, SAMPLE_TITLE) },
  {
    name: 'viewer-notes',
    query: 'sample',
    open: async (page, t) => {
      await openViewer(page, SAMPLE_TITLE);
      await page.getByRole('button', { name: t('viewer.notes.count', { count: 2 }) }).click();
    },
  },
  {
    name: 'viewer-history',
    query: 'sample',
    open: (page, t) => openHistory(page, t, SAMPLE_TITLE),
  },
  {
    name: 'viewer-history-empty',
    query: 'sample',
    open: (page, t) => openHistory(page, t, 'Clean the espresso machine'),
  },
  {
    name: 'viewer-all-learners',
    query: 'sample=10',
    open: async (page, t) => {
      await openViewer(page, 'Clean the register 1');
      await getButton(page, t('viewer.learners.showAll', { trainedCount: 25 })).click();
    },
  },
  {
    name: 'viewer-draft',
    query: 'sample=long',
    open: (page, t) => openViewer(page, t('common.untitledProcedure')),
  },
  { name: 'viewer-long', query: 'sample=long', open: (page) => openViewer(page, LONG_TITLE) },
  { name: 'viewer-linked-step', query: getStepQuery(2), open: waitForViewer },
  { name: 'viewer-deleted-step', query: getDeletedStepQuery(), open: waitForViewer },
  {
    name: 'viewer-long-history',
    query: 'sample=long',
    open: (page, t) => openHistory(page, t, LONG_TITLE),
  },
];
