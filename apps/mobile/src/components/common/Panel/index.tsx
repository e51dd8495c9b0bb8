import { View, type ViewProps } from 'react-native';
import { corners, gaps, PANEL_SHADOW, paletteStyles } from 'src/theme';
import Label from '../Label';
import Tappable from '../Tappable';

interface PanelProps extends ViewProps {
  /** A short capital label above the content. */
  title?: string;
  /** Makes the whole panel one target; give it an `aria-label` too. */
  onPress?(): void;
}

const Panel = ({ title, onPress, style, children, ...view }: PanelProps) => {
  const look = [useStyles().panel, style];
  const content = (
    <>
      {title !== undefined && (
        <Label size="capitals" ink="soft" role="heading">
          {title}
        </Label>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...view} onPress={onPress} pressedScale={0.98} style={look}>
      {content}
    </Tappable>
  ) : (
    <View {...view} style={look}>
      {content}
    </View>
  );
};

const useStyles = paletteStyles(palette => ({
  panel: {
    gap: gaps.medium,
    padding: gaps.gutter,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
    boxShadow: PANEL_SHADOW,
  },
}));

export default Panel;
