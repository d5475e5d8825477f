import type { Page } from '@playwright/test';
import { layOutLabel } from '../src/domain/labelLayout';
import { MAX_TEXT_LENGTH } from '../src/domain/limits';
import { PAPER_NAMES } from '../src/domain/paperSizes';
import { createPrintJob } from '../src/features/print/services/createPrintJob';
import { createI18n } from '../src/shared/i18n/createI18n';
import { chooseTarget, measureInPdf, openPrintScreen, printLabels } from './support/print';
import { expect, getButton, getField, openApp, test } from './support/test';

const { t } = createI18n('en');

async function openSamplePrintScreen(page: Page) {
  await openApp(page, 'sample');
  await openPrintScreen(page, t, /Close the register/);
}

function chooseChip(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

for (const sizeCm of [3, 8]) {
  test(`a ${sizeCm} cm code prints within 1 mm of its size`, async ({ page }) => {
    await openSamplePrintScreen(page);
    await chooseChip(page, `${sizeCm}×${sizeCm}`);

    const [code] = await measureInPdf(await printLabels(page, t), '.code');

    expect(Math.abs(code!.widthMm - sizeCm * 10)).toBeLessThan(1);
    expect(Math.abs(code!.heightMm - sizeCm * 10)).toBeLessThan(1);
  });
}

test('a step label prints its titles, its note and the print date', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-10T12:00:00Z');
  await openSamplePrintScreen(page);
  await chooseTarget(page, t, /Count the drawer/);

  const printedPage = await printLabels(page, t);

  await expect(printedPage.getByRole('paragraph')).toHaveText([
    'Close the register',
    'Count the drawer',
    'Lock the front door first. Never count cash where customers can see it.',
    'Printed 10 Jan 2027 · Scan for the latest',
  ]);
});

test('markup in a title prints as text', async ({ page }) => {
  const title = '<b>Tom & "Jerry"</b>';
  await openSamplePrintScreen(page);
  await getButton(page, 'Back').click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'More').click();
  await getButton(page, 'Print QR').click();

  const printedPage = await printLabels(page, t);

  await expect(printedPage.getByRole('article')).toHaveText(title);
});

test('the preview follows the chosen step', async ({ page }) => {
  await openSamplePrintScreen(page);

  await chooseTarget(page, t, /Count the drawer/);

  await expect(page.getByRole('img', { name: /Label preview.*Lock the front door/ })).toBeVisible();
});

test('the preview pages through the labels of every step', async ({ page }) => {
  await openSamplePrintScreen(page);
  await chooseTarget(page, t, 'Every step');

  await getButton(page, 'Next label').click();

  await expect(page.getByRole('img', { name: /Label preview.*Count the drawer/ })).toBeVisible();
});

test.describe('on a phone set to Mexican Spanish', () => {
  const spanish = createI18n('es').t;
  test.use({ locale: 'es-MX' });
  test.beforeEach(async ({ page }) => {
    await openApp(page, 'sample');
    await openPrintScreen(page, spanish, /Close the register/);
  });

  test('the paper is Letter by default', async ({ page }) => {
    await expect(page.getByRole('radio', { name: 'Carta' })).toBeChecked();
  });

  test('the page is in Spanish', async ({ page }) => {
    await chooseTarget(page, spanish, /Count the drawer/);

    const printedPage = await printLabels(page, spanish);

    await expect(printedPage.getByText(/^Impreso el .* · Escanea/)).toBeVisible();
  });
});

function repeatToLength(text: string, length: number) {
  return Array.from(text.repeat(length)).slice(0, length).join('');
}

/** Labels with every text at its limit, in the scripts and shapes that take the most room. */
function buildLongestLabels() {
  const texts = [
    'Lock the door. ',
    'ĐÓNG CỬA TRƯỚC ',
    '关',
    'W',
    `${'W'.repeat(40)} `,
    '🔥',
    'Go\n',
  ];
  return texts.flatMap((text) =>
    [MAX_TEXT_LENGTH.highlightNote, MAX_TEXT_LENGTH.stepBody].map((noteLength) => ({
      url: 'procapp://p/0',
      procedureTitle: repeatToLength(text.replace('\n', ' '), MAX_TEXT_LENGTH.procedureTitle),
      stepTitle: repeatToLength(text.replace('\n', ' '), MAX_TEXT_LENGTH.stepTitle),
      note: repeatToLength(text, noteLength),
      footer: t('print.footer', { date: '10 Jan 2027' }),
    })),
  );
}

for (const paperName of PAPER_NAMES) {
  for (const codeSizeMm of [30, 80]) {
    test(`no ${codeSizeMm} mm label crosses a page of ${paperName} paper`, async ({ page }) => {
      const layouts = buildLongestLabels().map((label) => layOutLabel(label, codeSizeMm));
      const { html } = await createPrintJob(layouts, { title: '', language: 'en', paperName });
      await page.setContent(html);

      const labels = await measureInPdf(page, '.label');

      expect(new Set(labels.map((label) => label.startPageId)).size).toBeGreaterThan(1);
      expect(labels.filter((label) => label.startPageId !== label.endPageId)).toEqual([]);
    });
  }
}

test('line breaks in a note are kept', async ({ page }) => {
  const note = 'Lock the door.\nThen count.';
  const layout = layOutLabel({ ...buildLongestLabels()[0]!, note }, 80);

  await page.setContent(
    (await createPrintJob([layout], { title: '', language: 'en', paperName: 'a4' })).html,
  );

  expect(await page.getByRole('note').innerText()).toBe(note);
});
