import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import type { Device } from '../Device';

const HAPTIC_EFFECTS = {
  warning: (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning),
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  selection: selectionAsync,
};

/** Haptics and wake locks reject without a vibrator or an activity; the app works without them. */
function ignoreError(): void {}

export const nativeDevice: Device = {
  createId: randomUUID,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),

  triggerHaptic(kind) {
    HAPTIC_EFFECTS[kind]().catch(ignoreError);
  },

  acquireWakeLock() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreError);
    };
  },
};
