import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { getButton } from './test';

const MM_PER_POINT = 25.4 / 72;

export async function openPrintScreen(page: Page, t: TFunction, procedureTitle: RegExp) {
  await getButton(page, procedureTitle).filter({ hasText: /·/ }).first().click();
  await getButton(page, t('common.edit')).click();
  await getButton(page, t('common.more')).click();
  await getButton(page, t('editor.procedure.printQr')).click();
}

export function openTargetSheet(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('print.target.label') }).click();
}

export async function chooseTarget(page: Page, t: TFunction, name: string | RegExp) {
  await openTargetSheet(page, t);
  await page.getByRole('radio', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Presses Print and returns the tab that the preview's printer opens. */
export async function printLabels(page: Page, t: TFunction) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, t('print.action')).click();
  const printedPage = await popupPromise;
  await printedPage.getByRole('article').first().waitFor();
  await printedPage.emulateMedia({ media: 'print' });
  return printedPage;
}

export async function decodeQrCode(element: Locator) {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) {
    throw new Error(`jsQR found no code in the ${width} × ${height} screenshot`);
  }
  return code.data;
}

/** Adds link targets named `start-N` and `end-N` at two opposite corners of each element. */
function addCornerAnchors(elements: HTMLElement[]) {
  const POSITION_BY_CORNER = { start: 'top: 0; left: 0', end: 'top: 100%; left: 100%' };
  elements.forEach((element, index) => {
    element.style.position = 'relative';
    for (const [corner, position] of Object.entries(POSITION_BY_CORNER)) {
      const id = `${corner}-${index}`;
      element.insertAdjacentHTML(
        'beforeend',
        `<a id="${id}" href="#${id}" style="position: absolute; ${position}; padding: 0.5px"></a>`,
      );
    }
  });
}

/**
 * Prints `printedPage` to PDF and measures the elements that match `selector` there. Chromium
 * writes each link target's page and position as plain text, so no PDF parser is needed.
 */
export async function measureInPdf(printedPage: Page, selector: string) {
  const elements = printedPage.locator(selector);
  await elements.evaluateAll(addCornerAnchors);
  const pdfText = (await printedPage.pdf({ preferCSSPageSize: true })).toString('latin1');

  function getAnchor(id: string) {
    const match = new RegExp(`/${id} \\[(\\d+) 0 R /XYZ (\\S+) (\\S+)`).exec(pdfText);
    if (!match) {
      throw new Error(`the PDF has no destination named ${id}`);
    }
    return { pageId: match[1], x: Number(match[2]), y: Number(match[3]) };
  }

  return Array.from({ length: await elements.count() }, (_, index) => {
    const start = getAnchor(`start-${index}`);
    const end = getAnchor(`end-${index}`);
    return {
      startPageId: start.pageId,
      endPageId: end.pageId,
      widthMm: (end.x - start.x) * MM_PER_POINT,
      heightMm: (start.y - end.y) * MM_PER_POINT,
    };
  });
}
