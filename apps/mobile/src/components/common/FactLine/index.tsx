import { StyleSheet } from 'react-native';
import { gaps } from 'src/theme';
import Across from '../Across';
import Label from '../Label';

/** A name and its value, which drops under the name when the two do not fit. */
const FactLine = ({ label, value }: { label: string; value: string }) => (
  <Across spread wrap accessible style={styles.line}>
    <Label ink="soft">{label}</Label>
    <Label weight="medium" selectable style={styles.value}>
      {value}
    </Label>
  </Across>
);

const styles = StyleSheet.create({
  line: { rowGap: 0, paddingVertical: gaps.medium },
  value: { flexShrink: 1 },
});

export default FactLine;
