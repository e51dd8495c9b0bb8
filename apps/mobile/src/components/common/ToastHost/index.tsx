import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  corners,
  gaps,
  MOST_BAR_FONT_SCALE,
  paletteStyles,
  sizes,
  type Tone,
} from 'src/theme';
import Across from '../Across';
import IconDisc from '../IconDisc';
import Label from '../Label';
import { useToastRoom } from './toastState';

const Slip = ({ tone, message }: { tone: Tone; message?: string }) => {
  const styles = useStyles();
  useEffect(() => () => useToastRoom.setState({ height: 0 }), []);
  return (
    <Across
      onLayout={({ nativeEvent }) =>
        useToastRoom.setState({ height: nativeEvent.layout.height })
      }
      role="status"
      style={styles.slip}>
      <IconDisc
        icon={tone === 'good' ? 'check' : 'info'}
        tone={tone}
        size={28}
      />
      <Label
        size="small"
        maxFontSizeMultiplier={MOST_BAR_FONT_SCALE}
        weight="medium"
        style={styles.message}>
        {message}
      </Label>
    </Across>
  );
};

const slipIn =
  (tone: Tone): ToastConfig[string] =>
  ({ text1, isVisible }) =>
    isVisible && <Slip tone={tone} message={text1} />;

const SLIPS = {
  good: slipIn('good'),
  caution: slipIn('caution'),
  problem: slipIn('problem'),
  notice: slipIn('notice'),
  neutral: slipIn('neutral'),
};

/** Draws what `flashMessage` is given, between the title bar's buttons, where it covers no content. */
const ToastHost = () => (
  <Toast
    type="good"
    swipeable={false}
    config={SLIPS}
    topOffset={useSafeAreaInsets().top + gaps.tiny}
  />
);

const useStyles = paletteStyles(palette => ({
  slip: {
    marginHorizontal: sizes.target + gaps.small,
    minHeight: sizes.target,
    pointerEvents: 'none',
    padding: gaps.small,
    paddingRight: gaps.gutter,
    borderRadius: corners.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.lifted,
  },
  message: { flexShrink: 1 },
}));

export default ToastHost;
