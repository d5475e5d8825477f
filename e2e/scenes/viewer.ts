import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCard } from '../support/library';
import { getDeletedStepQuery, getDraftLink, getStepQuery } from '../support/longShopLinks';
import type { Scene } from '../support/scene';
import { getButton, getHeading } from '../support/test';
import { LONG_TITLE, REGISTER_TITLE, startRun } from '../support/training';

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

/** A run lower in the stack keeps the viewer mounted when its procedure is deleted. */
async function openDeletedProcedure(page: Page, t: TFunction) {
  await startRun(page, LONG_TITLE, t);
  await page.evaluate((link) => location.replace(`#${link}`), getDraftLink());
  await getButton(page, t('common.edit')).click();
  await getButton(page, t('common.more')).click();
  await getButton(page, t('common.deleteProcedure.action')).click();
  await getButton(page, t('common.delete')).click();
  await getButton(page, t('training.session.keepGoing')).click();
  await getButton(page, t('common.back')).click();
  await getHeading(page, t('common.missingProcedure.title')).waitFor();
}

export const viewerScenes: Scene[] = [
  { name: 'viewer', query: 'sample', open: (page) => openViewer(page, REGISTER_TITLE) },
  {
    name: 'viewer-notes',
    query: 'sample',
    open: async (page, t) => {
      await openViewer(page, REGISTER_TITLE);
      await page.getByRole('button', { name: t('viewer.notes.count', { count: 2 }) }).click();
    },
  },
  {
    name: 'viewer-history',
    query: 'sample',
    open: (page, t) => openHistory(page, t, REGISTER_TITLE),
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
  { name: 'viewer-deleted-procedure', query: 'sample=long', open: openDeletedProcedure },
  {
    name: 'viewer-long-history',
    query: 'sample=long',
    open: (page, t) => openHistory(page, t, LONG_TITLE),
  },
];
