import { gaps } from 'src/theme';
import Down from '../Down';
import type { Ink } from '../inks';
import Label from '../Label';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  size?: 'giant' | 'figure' | 'heading';
  ink?: Ink;
}

/** Android gives a whole line the height of its last words, which would cut the figure. */
const ON_THE_SAME_LINE = { lineHeight: undefined };

/** One large figure under a capital label. It shrinks rather than lose digits. */
const Figure = ({ label, value, unit, size = 'figure', ink }: FigureProps) => (
  <Down gap={gaps.hair} accessible>
    <Label size="capitals" ink={ink ?? 'soft'}>
      {label}
    </Label>
    <Label
      size={size}
      ink={ink}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.6}>
      {value}
      {unit !== undefined && (
        <Label weight="medium" ink="soft" style={ON_THE_SAME_LINE}>
          {` ${unit}`}
        </Label>
      )}
    </Label>
  </Down>
);

export default Figure;
