import type { Page } from '@playwright/test';
import { getButton, getField } from './test';

/** Gives `text` to the preview's scanner. The Scan tab must be open. */
export async function scanText(page: Page, text: string) {
  await getField(page, 'Scanned text').fill(text);
  await getButton(page, 'Simulate scan').click();
}
