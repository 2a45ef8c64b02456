import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader does not speak an alert just because it appeared. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
