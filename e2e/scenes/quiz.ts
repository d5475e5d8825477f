import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support/scene';
import { getButton } from '../support/test';
import {
  finishTraining,
  getOption,
  LONG_STEP_COUNT,
  LONG_TITLE,
  REGISTER_STEP_COUNT,
  REGISTER_TITLE,
  startQuiz,
  startTraining,
} from '../support/training';

async function openQuiz(page: Page, t: TFunction) {
  await startTraining(page, REGISTER_TITLE, t);
  await finishTraining(page, REGISTER_STEP_COUNT, t);
  await startQuiz(page, t);
  await getOption(page, 'Lock the front door').click();
}

async function openLongQuiz(page: Page, t: TFunction) {
  await startTraining(page, LONG_TITLE, t);
  await finishTraining(page, LONG_STEP_COUNT, t);
  await startQuiz(page, t);
}

export const quizScenes: Scene[] = [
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
  {
    name: 'quiz-result-long',
    query: 'sample=long',
    async open(page, t) {
      await openLongQuiz(page, t);
      await page.getByRole('radio').last().click();
      await getButton(page, t('quiz.submit')).click();
    },
  },
];
