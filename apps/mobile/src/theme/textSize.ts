import { useWindowDimensions } from 'react-native';
import { MOST_FONT_SCALE } from './lettering';

/** Less room than the narrowest phone has at the usual text size. */
const CRAMPED_UNDER = 300;

/** How much the system's text size enlarges ours. */
export const useTextScale = (most = MOST_FONT_SCALE) =>
  Math.min(useWindowDimensions().fontScale, most);

/** The width of a screen that would hold as much at the usual text size. */
export const useTextRoom = () => useWindowDimensions().width / useTextScale();

/** Text is so large that decoration must make way for it. */
export const useCramped = () => useTextRoom() < CRAMPED_UNDER;
