import { View } from 'react-native';
import { corners, gaps, paletteStyles } from 'src/theme';
import type { Ink } from '../inks';
import Label from '../Label';

interface FigureTileProps {
  label: string;
  value: string;
  ink?: Ink;
}

/** A small fact. Tiles go in a `SideBySide`. */
const FigureTile = ({ label, value, ink }: FigureTileProps) => (
  <View style={useStyles().tile} accessible>
    <Label size="tiny" ink="faint">
      {label}
    </Label>
    <Label weight="semibold" ink={ink}>
      {value}
    </Label>
  </View>
);

const useStyles = paletteStyles(palette => ({
  tile: {
    flex: 1,
    gap: gaps.tiny,
    padding: gaps.medium,
    borderRadius: corners.tile,
    backgroundColor: palette.well,
  },
}));

export default FigureTile;
