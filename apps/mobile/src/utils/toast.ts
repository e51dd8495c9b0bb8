import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from 'src/types/tone';

export function flashMessage(message: string, tone: Tone = 'good') {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
