import { StyleSheet } from 'react-native';
import { gaps } from 'src/theme';
import Label from '../Label';

export interface FieldNoteProps {
  /** Replaces the hint, and is read out. */
  problem?: string | null;
  hint?: string;
}

const FieldNote = ({ problem, hint }: FieldNoteProps) =>
  problem || hint ? (
    <Label
      size="note"
      ink={problem ? 'problem' : 'faint'}
      role={problem ? 'alert' : undefined}
      aria-live={problem ? 'polite' : undefined}
      style={styles.note}>
      {problem || hint}
    </Label>
  ) : null;

const styles = StyleSheet.create({ note: { paddingHorizontal: gaps.gutter } });

export default FieldNote;
