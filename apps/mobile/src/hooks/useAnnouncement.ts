import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say a text when it appears or changes. Android and browsers follow `aria-live`. */
export function useAnnouncement(text: string | false): void {
  useEffect(() => {
    if (!text || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
