import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCard } from '../support/library';
import type { Scene } from '../support/scene';
import { getButton, getField, openTab } from '../support/test';
import {
  clickRepeatedly,
  finishTraining,
  getOption,
  LONG_STEP_COUNT,
  LONG_TITLE,
  REGISTER_STEP_COUNT,
  REGISTER_TITLE,
  startTraining,
} from '../support/training';

function openTrainingTab(page: Page, t: TFunction) {
  return openTab(page, t('common.tabs.training'));
}

async function openSwitchSheet(page: Page, t: TFunction) {
  await openTrainingTab(page, t);
  await getButton(page, t('training.learner.switch')).click();
}

async function openAddLearnerSheet(page: Page, t: TFunction) {
  await openTrainingTab(page, t);
  await getButton(page, t('common.newLearner')).click();
}

/** Leaves the sample shop with learners but no current one, on the Training tab. */
async function deleteCurrentLearner(page: Page, t: TFunction) {
  await openSwitchSheet(page, t);
  await getButton(page, t('common.more')).last().click();
  await getButton(page, t('learners.delete.action')).click();
  await getButton(page, t('common.delete')).click();
  await getButton(page, /^Linh/).waitFor();
}

async function openTrainingResult(page: Page, t: TFunction) {
  await startTraining(page, REGISTER_TITLE, t);
  await finishTraining(page, REGISTER_STEP_COUNT, t);
}

/** A 300-character note over a 2,000-character step, on a 360×640 screen. */
function createLongNoteScene(name: string, stepIndex: number, filter = 'none'): Scene {
  return {
    name,
    query: 'sample=long',
    async open(page, t) {
      await page.setViewportSize({ width: 360, height: 640 });
      await page.addStyleTag({ content: `html { filter: ${filter}; }` });
      await startTraining(page, LONG_TITLE, t);
      await clickRepeatedly(page, t('common.next'), stepIndex);
    },
  };
}

export const trainingScenes: Scene[] = [
  { name: 'training-list', query: 'sample', open: openTrainingTab },
  { name: 'training-list-long', query: 'sample=long', open: openTrainingTab },
  { name: 'training-no-learner', open: openTrainingTab },
  { name: 'training-add-learner', open: openAddLearnerSheet },
  { name: 'training-switch-learner', query: 'sample', open: openSwitchSheet },
  { name: 'training-pick-learner', query: 'sample', open: deleteCurrentLearner },
  {
    name: 'training-session-pick-learner',
    query: 'sample',
    async open(page, t) {
      await deleteCurrentLearner(page, t);
      await openTab(page, t('common.tabs.library'));
      await getCard(page, REGISTER_TITLE).click();
      await getButton(page, t('viewer.train')).click();
    },
  },
  {
    name: 'training-no-procedure',
    async open(page, t) {
      await openAddLearnerSheet(page, t);
      await getField(page, t('common.name')).fill('Sam');
      await page.keyboard.press('Enter');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'training-filter-empty',
    query: 'sample=long',
    async open(page, t) {
      await openTrainingTab(page, t);
      await getOption(page, t('training.filter.toLearn', { total: 0 })).click();
    },
  },
  {
    name: 'training-step',
    query: 'sample',
    open: (page, t) => startTraining(page, REGISTER_TITLE, t),
  },
  {
    name: 'training-step-note',
    query: 'sample',
    async open(page, t) {
      await startTraining(page, REGISTER_TITLE, t);
      await getButton(page, t('common.next')).click();
    },
  },
  createLongNoteScene('training-step-long-english', 0),
  createLongNoteScene('training-step-long-vietnamese', 1),
  createLongNoteScene('training-step-long-chinese', 2),
  createLongNoteScene('training-step-long-greyscale', 0, 'grayscale(1)'),
  { name: 'training-result', query: 'sample', open: openTrainingResult },
  { name: 'training-result-unsaved', query: 'sample&disk=full', open: openTrainingResult },
  {
    name: 'training-result-long',
    query: 'sample=long',
    async open(page, t) {
      await startTraining(page, LONG_TITLE, t);
      await finishTraining(page, LONG_STEP_COUNT, t);
    },
  },
];
