import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 450;
/** How far a finger strays between the two halves of a double tap. */
export const STRAY = 20;

interface Spot {
  x: number;
  y: number;
}

/** Where the last tap fell, for as long as a second one there would be a double tap. */
export const useLastTap = create<{ spot: Spot | null }>(() => ({ spot: null }));

/** False for the second half of a double tap, whatever control has come under the finger since. */
export function admitTap(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses no spot, and cannot hit the next screen by accident.
  if (!x || !y) return true;
  const last = useLastTap.getState().spot;
  if (last && Math.abs(x - last.x) < STRAY && Math.abs(y - last.y) < STRAY)
    return false;
  const spot = { x, y };
  useLastTap.setState({ spot });
  setTimeout(() => {
    if (useLastTap.getState().spot === spot)
      useLastTap.setState({ spot: null });
  }, DOUBLE_TAP_MS);
  return true;
}
