// What the preview gives for 'react-native': react-native-web, with text that
// follows the phone's text size and is laid out as a phone lays it out.
import {
  createContext,
  type RefObject,
  useContext,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import type * as Native from 'react-native';
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebWindow,
} from 'react-native-web';
import { phoneSwitches, watchPhoneSwitches } from './phoneSwitches';

export * from 'react-native-web';

const SCALED = ['fontSize', 'lineHeight', 'letterSpacing'] as const;
const FIT_STEP = 0.05;
const LAYOUT_UNIT = 1 / 64;

const OuterLimit = createContext<number | null | undefined>(undefined);

const useFontScale = () =>
  useSyncExternalStore(watchPhoneSwitches, () => phoneSwitches().fontScale);

export const useWindowDimensions = () => ({
  ...useWebWindow(),
  fontScale: useFontScale(),
});

type Lettered = Pick<
  Native.TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

function useScaledLettering({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: Lettered) {
  const outerLimit = useContext(OuterLimit);
  const limit = allowFontScaling ? (maxFontSizeMultiplier ?? outerLimit) : 1;
  const scale = Math.min(useFontScale(), limit || Infinity);
  const written = StyleSheet.flatten(style);
  const scaled = Object.fromEntries(
    SCALED.flatMap(name => {
      const points = written?.[name];
      if (points === undefined) return [];
      return [[name, `calc(${points * scale}px * var(--fit, 1))`]];
    }),
  );
  return { limit, scaled };
}

/** Not rounded, since a fraction of a pixel too many brings an ellipsis. */
const widthOf = (part: Range | Element) => part.getBoundingClientRect().width;

/** Shrinks one line until it fits, as `adjustsFontSizeToFit` does. */
function useFitting(text: RefObject<unknown>, least: number | null) {
  useLayoutEffect(() => {
    const line = text.current;
    if (least === null || !(line instanceof HTMLElement)) return;
    const fit = () => {
      const words = new Range();
      words.selectNodeContents(line);
      for (let share = 1; share > least - FIT_STEP / 2; share -= FIT_STEP) {
        line.style.setProperty('--fit', String(share));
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
  const { limit, scaled } = useScaledLettering(props);
  const text = useRef<Native.Text>(null);
  const { adjustsFontSizeToFit, minimumFontScale = FIT_STEP } = props;
  useFitting(text, adjustsFontSizeToFit ? minimumFontScale : null);
  return (
    <OuterLimit value={limit}>
      <WebText
        ref={text}
        {...props}
        style={[styles.unyielding, props.style, scaled]}
      />
    </OuterLimit>
  );
}

export function TextInput(props: Native.TextInputProps) {
  const { scaled } = useScaledLettering(props);
  return <WebTextInput {...props} style={[props.style, scaled]} />;
}

TextInput.State = {
  ...WebTextInput.State,
  // The bottom sheet's text input asks for this, and react-native-web lacks it.
  currentlyFocusedInput: () => document.activeElement,
};

const styles = StyleSheet.create({
  // A browser squeezes text to make room for its neighbours in a row. A phone does not.
  unyielding: { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
});
