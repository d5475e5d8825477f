import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCard } from '../support/library';
import type { Scene } from '../support/scene';
import { getButton, getField, getHeading, openTab } from '../support/test';
import {
  clickRepeatedly,
  finishTraining,
  getOption,
  LONG_TITLE,
  REGISTER_STEP_COUNT,
  REGISTER_TITLE,
  startQuiz,
  startRun,
  startTraining,
} from '../support/training';

const LONG_STEP_COUNT = 30;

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
  await getButton(page, t('training.learner.manage')).click();
  await getButton(page, /^Sam/).click();
  await getButton(page, t('common.more')).click();
  await getButton(page, t('learners.delete.action')).click();
  await getButton(page, t('common.delete')).click();
  await getButton(page, /^Linh/).waitFor();
  await getButton(page, t('common.back')).click();
}

async function openTrainingResult(page: Page, t: TFunction) {
  await startTraining(page, REGISTER_TITLE, t);
  await finishTraining(page, REGISTER_STEP_COUNT, t);
}

async function openQuiz(page: Page, t: TFunction) {
  await openTrainingResult(page, t);
  await startQuiz(page, t);
  await getOption(page, 'Lock the front door').click();
}

async function openLongQuiz(page: Page, t: TFunction) {
  await startTraining(page, LONG_TITLE, t);
  await finishTraining(page, LONG_STEP_COUNT, t);
  await startQuiz(page, t);
}

async function openHighlightedRunStep(page: Page, t: TFunction) {
  await startRun(page, REGISTER_TITLE, t);
  await getButton(page, t('execution.confirm')).click();
  await getHeading(page, 'Count the drawer').waitFor();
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
  { name: 'quiz-question', query: 'sample', open: openQuiz },
  { name: 'quiz-question-long', query: 'sample=long', open: openLongQuiz },
  {
    name: 'quiz-leave',
    query: 'sample',
    async open(page, t) {
      await openQuiz(page, t);
      await getButton(page, t('common.close')).click();
    },
  },
  {
    name: 'quiz-result',
    query: 'sample',
    async open(page, t) {
      await openQuiz(page, t);
      await getButton(page, t('common.next')).click();
      await getOption(page, '$100').click();
      await getButton(page, t('quiz.submit')).click();
    },
  },
  { name: 'execution-step', query: 'sample', open: (page, t) => startRun(page, REGISTER_TITLE, t) },
  { name: 'execution-step-note', query: 'sample', open: openHighlightedRunStep },
  {
    name: 'execution-step-long',
    query: 'sample=long',
    open: (page, t) => startRun(page, LONG_TITLE, t),
  },
  { name: 'execution-unsaved', query: 'sample&disk=full', open: openHighlightedRunStep },
  {
    name: 'execution-leave',
    query: 'sample',
    async open(page, t) {
      await openHighlightedRunStep(page, t);
      await getButton(page, t('common.close')).click();
    },
  },
  {
    name: 'execution-summary',
    query: 'sample',
    async open(page, t) {
      await startRun(page, REGISTER_TITLE, t);
      await clickRepeatedly(page, t('execution.confirm'), REGISTER_STEP_COUNT);
      await getHeading(page, t('execution.summary.title')).waitFor();
    },
  },
];
