import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `text` to screen-reader users. On a phone, `role="alert"` announces nothing. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
