import type { IconName } from 'src/assets/icons/outlines';
import { MOST_BAR_FONT_SCALE, useCramped } from 'src/theme';
import Icon from '../Icon';
import type { Ink } from '../inks';
import Label from '../Label';

interface PhotoNoteProps {
  icon: IconName;
  ink: Ink;
  children: string;
}

/** A word or two inside a `PhotoTile`, which does not grow with the text. */
const PhotoNote = ({ icon, ink, children }: PhotoNoteProps) => {
  const cramped = useCramped();
  return (
    <>
      {!cramped && <Icon name={icon} ink={ink} />}
      <Label
        size="tiny"
        ink={ink}
        centred
        maxFontSizeMultiplier={MOST_BAR_FONT_SCALE}>
        {children}
      </Label>
    </>
  );
};

export default PhotoNote;
