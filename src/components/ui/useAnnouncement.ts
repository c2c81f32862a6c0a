import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    // At the default priority, iOS drops the message when the focus moves, as after an overlay.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
  }, [message]);
}
