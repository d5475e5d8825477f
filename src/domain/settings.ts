import type { ChangeSet } from './changeSet';
import type { AppSettings } from './records';
import type { ShopState } from './shopState';

export const SYSTEM_LANGUAGE = 'system';

export function createDefaultSettings(deviceId: string): AppSettings {
  return {
    currentLearnerId: null,
    deviceName: '',
    deviceId,
    language: SYSTEM_LANGUAGE,
    lastBackupAt: null,
    backupReminderDismissedAt: null,
  };
}

export function updateSettings(state: ShopState, fields: Partial<AppSettings>): ChangeSet {
  return { put: { settings: [{ ...state.settings, ...fields }] } };
}
