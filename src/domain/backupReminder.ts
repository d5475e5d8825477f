import type { ShopState } from './shopState';

const REMINDER_DELAY_MS = 7 * 24 * 60 * 60 * 1000;

/** True when an edit over a week old is in no backup, except in the week after a dismissal. */
export function isBackupReminderDue(state: ShopState, nowMs: number): boolean {
  const { lastBackupAt, backupReminderDismissedAt } = state.settings;
  const cutoffTime = new Date(nowMs - REMINDER_DELAY_MS).toISOString();
  if (backupReminderDismissedAt !== null && backupReminderDismissedAt > cutoffTime) {
    return false;
  }
  return Array.from(state.contentByProcedureId.values()).some(
    ({ procedure: { updatedAt } }) =>
      updatedAt < cutoffTime && (lastBackupAt === null || updatedAt > lastBackupAt),
  );
}
