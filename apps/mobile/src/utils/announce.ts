import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader say this. Unless told to queue it, VoiceOver cuts short what it was saying. */
export function announce(words: string) {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(words, {
      queue: true,
    });
  else AccessibilityInfo.announceForAccessibility(words);
}
