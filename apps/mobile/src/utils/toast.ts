import Toast from 'react-native-toast-message';
import type { Tone } from 'src/types/tone';
import { announce } from './announce';

export function flashMessage(message: string, tone: Tone = 'good') {
  Toast.show({ type: tone, text1: message });
  announce(message);
}
