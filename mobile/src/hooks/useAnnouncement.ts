import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out the words of a live region on iOS, which has none. */
export function announce(words: string) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
}

export function useAnnouncement(words: string | undefined) {
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
