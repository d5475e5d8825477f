import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/shared/i18n/createI18n';
import { getCard } from './library';
import { getButton, openTab } from './test';

export const REGISTER_TITLE = 'Close the register';
export const REGISTER_STEP_COUNT = 5;
export const LONG_TITLE = 'Deep clean the refrigerated display counter and record';
export const LONG_STEP_COUNT = 30;

const english = createI18n('en').t;

export async function startTraining(page: Page, title: string, t: TFunction = english) {
  await openTab(page, t('common.tabs.training'));
  await getCard(page, title).click();
}

export async function startRun(page: Page, title: string, t: TFunction = english) {
  await getCard(page, title).click();
  await getButton(page, t('viewer.execute')).click();
}

export async function clickRepeatedly(page: Page, buttonName: string, clickCount: number) {
  for (let index = 0; index < clickCount; index++) {
    await getButton(page, buttonName).click();
  }
}

export async function finishTraining(page: Page, stepCount: number, t: TFunction = english) {
  await clickRepeatedly(page, t('common.next'), stepCount - 1);
  await getButton(page, t('training.session.finish')).click();
}

export function startQuiz(page: Page, t: TFunction = english) {
  return getButton(page, new RegExp(t('training.result.takeQuiz'))).click();
}

export function getOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}
