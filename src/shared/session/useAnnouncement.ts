import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak the non-empty `sentences` on mount, and again when they change. */
export function useAnnouncement(sentences: readonly (string | false | undefined)[]): void {
  const announcement = sentences.filter(Boolean).join('. ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
