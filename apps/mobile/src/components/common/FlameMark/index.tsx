import Svg, { Path } from 'react-native-svg';
import { FLAME_MARK } from 'src/assets/icons/outlines';
import { usePalette } from 'src/theme';

const FlameMark = ({ size = 32 }: { size?: number }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
    <Path d={FLAME_MARK} fill={usePalette().accent} fillRule="evenodd" />
  </Svg>
);

export default FlameMark;
