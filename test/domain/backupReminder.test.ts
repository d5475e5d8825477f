import { isBackupReminderDue } from '../../src/domain/backupReminder';
import type { AppSettings } from '../../src/domain/records';
import { createDefaultSettings } from '../../src/domain/settings';
import { buildContent, createSequentialId } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const NOW_MS = Date.parse('2026-03-01T12:00:00.000Z');

function getTimeDaysAgo(dayCount: number) {
  return new Date(NOW_MS - dayCount * 86_400_000).toISOString();
}

async function createState(editAgesInDays: number[], settings: Partial<AppSettings> = {}) {
  const { store } = await createTestStore({
    contents: editAgesInDays.map((age) => buildContent({ updatedAt: getTimeDaysAgo(age) })),
    settings: [{ ...createDefaultSettings(createSequentialId()), ...settings }],
  });
  return store.getState();
}

test('an empty library needs no backup', async () => {
  expect(isBackupReminderDue(await createState([]), NOW_MS)).toBe(false);
});

test('an edit under a week old does not remind yet', async () => {
  expect(isBackupReminderDue(await createState([6]), NOW_MS)).toBe(false);
});

test('an edit over a week old reminds, even beside a recent one', async () => {
  expect(isBackupReminderDue(await createState([1, 8]), NOW_MS)).toBe(true);
});

test('an old edit that the last backup holds does not remind', async () => {
  const state = await createState([30], { lastBackupAt: getTimeDaysAgo(20) });

  expect(isBackupReminderDue(state, NOW_MS)).toBe(false);
});

test('an old edit made after the last backup reminds', async () => {
  const state = await createState([10], { lastBackupAt: getTimeDaysAgo(20) });

  expect(isBackupReminderDue(state, NOW_MS)).toBe(true);
});

test('a dismissal hides the reminder for a week', async () => {
  const state = await createState([30], { backupReminderDismissedAt: getTimeDaysAgo(6) });

  expect(isBackupReminderDue(state, NOW_MS)).toBe(false);
});

test('the reminder returns a week after a dismissal', async () => {
  const state = await createState([30], { backupReminderDismissedAt: getTimeDaysAgo(8) });

  expect(isBackupReminderDue(state, NOW_MS)).toBe(true);
});
