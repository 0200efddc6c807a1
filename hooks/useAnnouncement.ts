import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `text` whenever it changes. */
export default function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      // Without `queue`, VoiceOver interrupts the previous announcement.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    } else if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
