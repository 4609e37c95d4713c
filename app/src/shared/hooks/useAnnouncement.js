import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `message`. Browsers do that for the alert and status roles. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (typeof message === 'string') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
