import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks text as it appears on a phone. A browser does that for an alert or status by itself. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
