import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser's screen reader speaks what has the role of an alert. A phone's must be told to. */
export function useAnnounced(message?: string): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
