import Svg, { Path } from 'react-native-svg';
import { type IconName, OUTLINES } from 'src/assets/icons/outlines';
import { type Ink, useInk } from '../inks';

interface DrawnIconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
const Icon = ({ name, size = 20, ink = 'main' }: DrawnIconProps) => (
  <Svg
    width={size}
    height={size}
    viewBox="0 0 24 24"
    style={UNSHRUNK}
    aria-hidden>
    <Path
      d={OUTLINES[name]}
      fill="none"
      stroke={useInk(ink)}
      strokeWidth={size < 18 ? 2.2 : 1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

const UNSHRUNK = { flexShrink: 0 };

export default Icon;
