import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader does not read an `alert` as it appears, as a browser's does. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
