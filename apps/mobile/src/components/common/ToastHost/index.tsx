import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  corners,
  gaps,
  PANEL_SHADOW,
  paletteStyles,
  sizes,
  type Tone,
} from 'src/theme';
import Across from '../Across';
import IconDisc from '../IconDisc';
import Label from '../Label';

const Slip = ({ tone, message }: { tone: Tone; message?: string }) => {
  const styles = useStyles();
  return (
    <Across role="status" style={styles.slip}>
      <IconDisc
        icon={tone === 'good' ? 'check' : 'info'}
        tone={tone}
        size={28}
      />
      <Label weight="medium" style={styles.message}>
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

/** Draws what `flashMessage` is given, under the title bar so that Back stays in reach. */
const ToastHost = () => (
  <Toast
    type="good"
    config={SLIPS}
    topOffset={useSafeAreaInsets().top + sizes.control + gaps.small}
  />
);

const useStyles = paletteStyles(palette => ({
  slip: {
    maxWidth: '92%',
    padding: gaps.small,
    paddingRight: gaps.gutter,
    borderRadius: corners.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.lifted,
    boxShadow: PANEL_SHADOW,
  },
  message: { flexShrink: 1 },
}));

export default ToastHost;
