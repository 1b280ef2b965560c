import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak each new `message`. On a device, the alert role alone is silent. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/**
 * Speaks `message` when it changes, but not on mount. A list row passes its item's id as `itemId`,
 * so that it stays silent when it is recycled for another item.
 */
export function useChangeAnnouncement(message: string | null, itemId?: string): void {
  const previousRef = useRef({ message, itemId });
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { message, itemId };
    if (message && message !== previous.message && itemId === previous.itemId) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, itemId]);
}
