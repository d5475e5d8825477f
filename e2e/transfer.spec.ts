import { createI18n } from '../src/shared/i18n/createI18n';
import { getCard } from './support/library';
import {
  expect,
  getButton,
  getHeading,
  getVisibleText,
  openApp,
  openTab,
  test,
} from './support/test';
import {
  getPairCodeImage,
  openOtherPhone,
  openShareScreen,
  pairPhones,
  readPairCode,
  renameProcedure,
  scanPairCode,
  shareEverything,
  stopTransfer,
  UNANSWERED_PAIR_CODE,
} from './support/transfer';

const { t } = createI18n('en');

test('Acceptance check 10: Wi-Fi share', async ({ page: sender }) => {
  await openApp(sender, 'sample');
  const receiver = await openOtherPhone(sender);

  await getCard(sender, 'Close the register').click();
  await getButton(sender, 'Share').click();
  await getButton(sender, 'Show code').click();
  await scanPairCode(receiver, t, await readPairCode(sender, t));
  await getButton(receiver, 'Receive').click();

  await expect(getHeading(sender, 'Shared')).toBeVisible();
  await getButton(receiver, 'Open the Library').click();
  await getCard(receiver, 'Close the register').click();
  await getButton(receiver, /^Play video/).click();
  await expect
    .poll(() => receiver.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('Take theirs replaces a procedure that both phones have', async ({ page: sender }) => {
  await openApp(sender, 'sample');
  const receiver = await openOtherPhone(sender, 'sample');
  await renameProcedure(sender, t, 'Close the register', 'Close the till');
  await pairPhones(sender, receiver, t);

  await receiver.getByRole('radio', { name: 'Take theirs' }).click();
  await getButton(receiver, 'Receive').click();
  await getButton(receiver, 'Open the Library').click();

  await expect(getCard(receiver, 'Close the till')).toBeVisible();
  await expect(getCard(receiver, 'Close the register')).toBeHidden();
});

test('only the ticked learner reaches the other phone', async ({ page: sender }) => {
  await openApp(sender, 'sample');
  const receiver = await openOtherPhone(sender);

  await openShareScreen(sender, t);
  await sender.getByRole('checkbox', { name: 'Select all' }).click();
  await sender.getByRole('switch', { name: 'Include learner progress' }).click();
  await getButton(sender, /^Whose progress/).click();
  await sender.getByRole('checkbox', { name: 'Everyone' }).click();
  await sender.getByRole('checkbox', { name: 'Linh' }).click();
  await getButton(sender, 'Done').click();
  await getButton(sender, 'Show code').click();
  await sender.getByRole('dialog').waitFor({ state: 'detached' });
  await scanPairCode(receiver, t, await readPairCode(sender, t));
  await getButton(receiver, 'Receive').click();
  await getButton(receiver, 'Open the Library').click();
  await openTab(receiver, 'Settings');
  await getButton(receiver, /^Learners/).click();

  await expect(getVisibleText(receiver, 'Linh')).toBeVisible();
  await expect(getVisibleText(receiver, 'Sam')).toBeHidden();
});

test('a double tap on Show code leaves the code on screen', async ({ page }) => {
  await openApp(page, 'sample');
  await openShareScreen(page, t);
  await page.getByRole('checkbox', { name: 'Select all' }).click();

  await getButton(page, 'Show code').dblclick();

  await expect(getPairCodeImage(page, t)).toBeVisible();
});

test('a sender without Wi-Fi is asked to connect', async ({ page }) => {
  await openApp(page, 'sample&wifi=off');

  await shareEverything(page, t);

  await expect(getHeading(page, 'Connect both phones to the same Wi-Fi network')).toBeVisible();
});

test('a receiver without Wi-Fi is asked to connect', async ({ page }) => {
  await openApp(page, 'wifi=off');

  await scanPairCode(page, t, UNANSWERED_PAIR_CODE);

  await expect(getHeading(page, 'Connect both phones to the same Wi-Fi network')).toBeVisible();
});

test('a receiver that finds no phone in 20 s says so', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await scanPairCode(page, t, UNANSWERED_PAIR_CODE);
  await getHeading(page, 'Connecting to Counter phone').waitFor();

  await page.clock.fastForward(20_000);

  await expect(
    getHeading(page, 'Could not reach the other phone (guest networks may block devices)'),
  ).toBeVisible();
});

test('a sender whose receiver disappears says that the transfer failed', async ({ page }) => {
  await page.clock.install();
  await openApp(page, 'sample=long&wifi=slow');
  const receiver = await openOtherPhone(page);
  await pairPhones(page, receiver, t);
  await getButton(receiver, 'Receive').click();
  await getHeading(page, /^Sending to/).waitFor();

  await receiver.close();
  await page.clock.fastForward(20_000);

  await expect(getHeading(page, 'Transfer failed — try again on the same Wi-Fi')).toBeVisible();
});

test('an expired code is refused, and a new one works', async ({ page: sender }) => {
  await sender.clock.install();
  await openApp(sender, 'sample');
  const receiver = await openOtherPhone(sender);
  await shareEverything(sender, t);
  const expiredCode = await readPairCode(sender, t);

  await sender.clock.fastForward('05:00');
  await scanPairCode(receiver, t, expiredCode);
  await expect(getHeading(receiver, 'This code has expired or was already used')).toBeVisible();
  await getButton(receiver, 'Scan a new code').click();
  await getButton(sender, 'New code').click();
  await scanPairCode(receiver, t, await readPairCode(sender, t));

  await expect(getButton(receiver, 'Receive')).toBeVisible();
});

test('Cancel on the receiver tells the sender and keeps nothing', async ({ page: sender }) => {
  await openApp(sender, 'sample=long&wifi=slow');
  const receiver = await openOtherPhone(sender);
  await pairPhones(sender, receiver, t);
  await getButton(receiver, 'Receive').click();

  await stopTransfer(receiver, t, 'Cancel');

  await expect(getHeading(sender, 'The other phone cancelled')).toBeVisible();
  await receiver.reload();
  await expect(getHeading(receiver, 'No procedures yet')).toBeVisible();
});

test('closing Share during a transfer asks first, then tells the receiver', async ({ page }) => {
  await openApp(page, 'sample');
  const receiver = await openOtherPhone(page);
  await pairPhones(page, receiver, t);

  await stopTransfer(page, t, 'Close');

  await expect(getCard(page, 'Close the register')).toBeVisible();
  await expect(getHeading(receiver, 'The other phone cancelled')).toBeVisible();
});

test('Keep going continues the transfer', async ({ page: sender }) => {
  await openApp(sender, 'sample');
  const receiver = await openOtherPhone(sender);
  await pairPhones(sender, receiver, t);

  await getButton(receiver, 'Close').click();
  await getButton(receiver, 'Keep going').click();
  await getButton(receiver, 'Receive').click();

  await expect(getHeading(receiver, 'Received')).toBeVisible();
});

test('the question closes when the transfer ends under it', async ({ page: sender }) => {
  await openApp(sender, 'sample');
  const receiver = await openOtherPhone(sender);
  await pairPhones(sender, receiver, t);
  await getButton(sender, 'Close').click();
  await sender.getByRole('dialog').waitFor();

  await getButton(receiver, 'Receive').click();

  await expect(sender.getByRole('dialog')).toBeHidden();
  await expect(getHeading(sender, 'Shared')).toBeVisible();
});

test('both phones say when the receiver has too little space', async ({ page: sender }) => {
  await openApp(sender, 'sample');
  const receiver = await openOtherPhone(sender, 'disk=full');
  await pairPhones(sender, receiver, t);

  await getButton(receiver, 'Receive').click();

  await expect(getHeading(receiver, 'Not enough space on this phone')).toBeVisible();
  await expect(getHeading(sender, 'Not enough space on the other phone')).toBeVisible();
});
