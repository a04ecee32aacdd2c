import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack read each new `message`, because they ignore `role="alert"`. */
export function useScreenReaderMessage(
  message: string | null | undefined
): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
