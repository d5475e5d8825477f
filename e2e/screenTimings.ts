import type { Browser, Locator, Page } from '@playwright/test';
import { formatGoal, formatMs, formatRatio, printTable } from '../bench/support/table';
import { getMedian, sampleInterleaved } from '../bench/support/timing';
import { getCard } from './support/library';
import { waitForStableLayout } from './support/scene';
import { getButton, getField, openApp, openTab, test } from './support/test';

const PROCEDURE_COUNTS = [100, 1000];
const CPU_THROTTLE_RATE = 4;
const ROUND_COUNT = 9;
const MAX_RATIO = 1.5;
const FIRST_TITLE = 'Clean the register 1';

/** Resolves once the page has finished its deferred work, such as a list's later batches. */
async function waitUntilIdle(page: Page) {
  await waitForStableLayout(page);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}

/**
 * Clicks `target`, or types `text` into it, and returns the milliseconds until the browser has
 * painted the next frame, or the first in which `resultText` has appeared or gone.
 */
async function timeInput(target: Locator, { text = '', resultText = '' }) {
  await target.click({ trial: true });
  await waitUntilIdle(target.page());
  return target.evaluate(
    async (element: HTMLElement, input) => {
      const countResults = () => document.body.textContent.split(input.resultText).length;
      const initialCount = countResults();
      const startTimeMs = performance.now();
      if (input.text) {
        element.focus();
        document.execCommand('insertText', false, input.text);
      } else {
        element.click();
      }
      do {
        await new Promise(requestAnimationFrame);
      } while (input.resultText && countResults() === initialCount);
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - startTimeMs;
    },
    { text, resultText },
  );
}

interface Interaction {
  name: string;
  /** Goes from the Library to the screen where the interaction starts. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Times the interaction once, and returns to where it started. */
  measure: (page: Page) => Promise<number>;
}

const INTERACTIONS: Interaction[] = [
  {
    name: 'Open a procedure',
    async measure(page) {
      const durationMs = await timeInput(getCard(page, FIRST_TITLE).first(), {
        resultText: 'Task 10',
      });
      await getButton(page, 'Back').click();
      return durationMs;
    },
  },
  {
    name: 'A keystroke in search, to its results',
    async measure(page) {
      const field = page.getByPlaceholder('Search by name or label');
      const durationMs = await timeInput(field, { text: 'q', resultText: FIRST_TITLE });
      await field.clear();
      return durationMs;
    },
  },
  {
    name: 'A keystroke in the editor',
    async prepare(page) {
      await getCard(page, FIRST_TITLE).first().click();
      await getButton(page, 'Edit').click();
      await getField(page, 'Description').focus();
    },
    measure: (page) => timeInput(getField(page, 'Description'), { text: 'a' }),
  },
  {
    name: 'The next step',
    async prepare(page) {
      await getCard(page, FIRST_TITLE).first().click();
      await getButton(page, 'Train').click();
    },
    async measure(page) {
      const durationMs = await timeInput(getButton(page, 'Next'), { resultText: 'Step 2 of' });
      await getButton(page, 'Back').click();
      return durationMs;
    },
  },
  {
    name: 'Switch learner',
    prepare: (page) => openTab(page, 'Training'),
    async measure(page) {
      await getButton(page, /Switch/).click();
      const option = page.getByRole('radio', { name: /^Learner (1|10)$/, checked: false });
      const resultText = await option.getByText(/^Learner/).innerText();
      return timeInput(option, { resultText });
    },
  },
  {
    name: 'Open the learner grid',
    async prepare(page) {
      await openTab(page, 'Settings');
      await getButton(page, /^Learners/).click();
    },
    async measure(page) {
      const durationMs = await timeInput(getButton(page, /^Learner 1 /), {
        resultText: 'Learner since',
      });
      await getButton(page, 'Back').click();
      return durationMs;
    },
  },
];

async function openThrottledPage(
  browser: Browser,
  procedureCount: number,
  { prepare }: Interaction,
) {
  const page = await browser.newPage();
  // The preview saves by rewriting its whole database file, which the phone's SQLite does not.
  await openApp(page, `sample=${procedureCount}&database=memory`);
  await prepare?.(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLE_RATE });
  return page;
}

test('screen timings', async ({ browser }) => {
  test.setTimeout(0);
  const rows = [];
  for (const interaction of INTERACTIONS) {
    const pages = await Promise.all(
      PROCEDURE_COUNTS.map((count) => openThrottledPage(browser, count, interaction)),
    );
    const samples = await sampleInterleaved(
      ROUND_COUNT,
      pages.map((page) => () => interaction.measure(page)),
    );
    await Promise.all(pages.map((page) => page.close()));

    const [smallMs, largeMs] = samples.map(getMedian);
    const ratio = largeMs / smallMs;
    rows.push([
      interaction.name,
      formatMs(smallMs),
      formatMs(largeMs),
      formatRatio(ratio),
      formatGoal(`≤ ${MAX_RATIO}×`, ratio <= MAX_RATIO),
    ]);
  }
  printTable(
    `Screens in Chromium, CPU throttled ${CPU_THROTTLE_RATE}×`,
    ['Input to paint', ...PROCEDURE_COUNTS.map(String), 'Ratio', 'Goal'],
    rows,
  );
});
