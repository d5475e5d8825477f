import { getCard } from './support/library';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/test';

test('Acceptance check 3: Use a template', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Templates').click();
  await getButton(page, /^Bakery/).click();
  await getCard(page, 'Mix bread dough').click();
  await getButton(page, 'Use').click();

  await expect(getField(page, 'Title')).toHaveValue('Mix bread dough');
  await getField(page, 'Title').fill('Mix our sourdough');
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '1 procedure in 1 category')).toBeVisible();
  await expect(getButton(page, 'Bakery, 1 procedure')).toBeVisible();
  await expect(getCard(page, 'Mix our sourdough')).toBeVisible();
});
