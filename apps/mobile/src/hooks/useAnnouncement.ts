import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say a text when it appears or changes. Android and browsers follow `aria-live`. */
export function useAnnouncement(text: string | false): void {
  const page = useContext(NavigationContext);
  useEffect(() => {
    const isCovered = page?.isFocused() === false;
    if (!text || isCovered || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, page]);
}
