import type { ReactNode } from 'react';
import { Down, Label } from 'src/components/common';
import FieldNote, {
  type FieldNoteProps,
} from 'src/components/common/EntryField/FieldNote';

interface QuestionProps extends FieldNoteProps {
  label: string;
  children: ReactNode;
}

/** Gives a choice the label and the note that a text field has. */
const Question = ({ label, children, ...note }: QuestionProps) => (
  <Down>
    <Label size="small" weight="medium" ink="soft" role="heading">
      {label}
    </Label>
    {children}
    <FieldNote {...note} />
  </Down>
);

export default Question;
