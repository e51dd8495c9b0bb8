// What the preview gives for 'react-native': react-native-web, with the phone's
// text size, and text that is laid out as a phone lays it out.
import {
  type RefObject,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import type * as Native from 'react-native';
import {
  StyleSheet,
  Text as WebText,
  TextInput,
  useWindowDimensions as useWebWindow,
} from 'react-native-web';
import { phoneSwitches, watchPhoneSwitches } from './phoneSwitches';

export * from 'react-native-web';

const FIT_STEP = 0.05;
const LAYOUT_UNIT = 1 / 64;

const fontScale = () => phoneSwitches().fontScale;

export const useWindowDimensions = () => ({
  ...useWebWindow(),
  fontScale: useSyncExternalStore(watchPhoneSwitches, fontScale),
});

/** Not rounded, since a fraction of a pixel too many brings an ellipsis. */
const widthOf = (part: Range | Element) => part.getBoundingClientRect().width;

/** Shrinks one line until it fits, as `adjustsFontSizeToFit` does. */
function useFitting(
  text: RefObject<unknown>,
  fontSize: number | false | undefined,
  least: number,
) {
  useLayoutEffect(() => {
    const line = text.current;
    if (!fontSize || !(line instanceof HTMLElement)) return;
    const fit = () => {
      const words = new Range();
      words.selectNodeContents(line);
      for (let share = 1; share > least - FIT_STEP / 2; share -= FIT_STEP) {
        line.style.fontSize = `${fontSize * share}px`;
        if (widthOf(words) - widthOf(line) < LAYOUT_UNIT) break;
      }
    };
    const sizes = new ResizeObserver(() => requestAnimationFrame(fit));
    sizes.observe(line.parentElement ?? line);
    document.fonts.addEventListener('loadingdone', fit);
    fit();
    return () => {
      sizes.disconnect();
      document.fonts.removeEventListener('loadingdone', fit);
    };
  });
}

export function Text(props: Native.TextProps) {
  const text = useRef<Native.Text>(null);
  const { adjustsFontSizeToFit, minimumFontScale = FIT_STEP } = props;
  const { fontSize } = StyleSheet.flatten(props.style);
  useFitting(text, adjustsFontSizeToFit && fontSize, minimumFontScale);
  return (
    <WebText ref={text} {...props} style={[styles.unyielding, props.style]} />
  );
}

// The bottom sheet's text input asks for this, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

const styles = StyleSheet.create({
  // A browser squeezes text to make room for its neighbours in a row. A phone does not.
  unyielding: { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
});
