import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `failureMessage` whenever it changes to a non-empty value. */
export function useFailureAnnouncement(failureMessage: string | null): void {
  useEffect(() => {
    if (failureMessage) {
      AccessibilityInfo.announceForAccessibility(failureMessage);
    }
  }, [failureMessage]);
}
