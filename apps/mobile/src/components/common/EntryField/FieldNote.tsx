import { StyleSheet } from 'react-native';
import { useAnnouncement } from 'src/hooks';
import { gaps } from 'src/theme';
import Label from '../Label';

export interface FieldNoteProps {
  /** Replaces the hint, and is read out. */
  problem?: string | null;
  hint?: string;
}

const FieldNote = ({ problem, hint }: FieldNoteProps) => {
  useAnnouncement(problem);
  return problem || hint ? (
    <Label
      size="note"
      ink={problem ? 'problem' : 'faint'}
      role={problem ? 'alert' : undefined}
      style={styles.note}>
      {problem || hint}
    </Label>
  ) : null;
};

const styles = StyleSheet.create({ note: { paddingHorizontal: gaps.gutter } });

export default FieldNote;
