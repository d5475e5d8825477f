import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support/scene';
import { getButton, getHeading } from '../support/test';
import {
  clickRepeatedly,
  LONG_TITLE,
  REGISTER_STEP_COUNT,
  REGISTER_TITLE,
  startRun,
} from '../support/training';

const ADVANCE_DELAY_MS = 600;

async function openHighlightedRunStep(page: Page, t: TFunction) {
  await startRun(page, REGISTER_TITLE, t);
  await getButton(page, t('execution.confirm')).click();
  await getHeading(page, 'Count the drawer').waitFor();
}

/** Drops the timers of ADVANCE_DELAY_MS. Pausing `page.clock` would also stop animation frames. */
function suspendAutoAdvance(page: Page) {
  return page.evaluate((droppedDelayMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, delayMs, ...handlerArguments) =>
      delayMs === droppedDelayMs ? 0 : startTimer(handler, delayMs, ...handlerArguments);
  }, ADVANCE_DELAY_MS);
}

export const executionScenes: Scene[] = [
  { name: 'execution-step', query: 'sample', open: (page, t) => startRun(page, REGISTER_TITLE, t) },
  { name: 'execution-step-note', query: 'sample', open: openHighlightedRunStep },
  {
    name: 'execution-confirmed',
    query: 'sample',
    async open(page, t) {
      await startRun(page, REGISTER_TITLE, t);
      await suspendAutoAdvance(page);
      await getButton(page, t('execution.confirm')).click();
      await getButton(page, t('execution.confirmed')).waitFor();
    },
  },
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
