import { StyleSheet } from 'react-native';
import { Icon, Label, LinkLine } from 'src/components/common';
import { gaps } from 'src/theme';

interface LicenceLineProps {
  name: string;
  licence: string;
  heading: string;
  terms: string;
  open: boolean;
  onPress(): void;
}

/** A licence file's lines are wrapped for a wider page than a phone's. */
const unwrapped = (text: string) => text.replace(/(\S) *\n *(?=\S)/g, '$1 ');

const LicenceLine = ({
  name,
  licence,
  heading,
  terms,
  open,
  onPress,
}: LicenceLineProps) => (
  <>
    <LinkLine
      label={name}
      detail={licence}
      aria-expanded={open}
      trailing={
        <Icon name={open ? 'chevronDown' : 'chevronRight'} ink="faint" />
      }
      onPress={onPress}
    />
    {open && (
      <Label size="note" ink="soft" selectable style={styles.text}>
        {`${heading}\n\n${unwrapped(terms)}`.trim()}
      </Label>
    )}
  </>
);

const styles = StyleSheet.create({ text: { paddingBottom: gaps.gutter } });

export default LicenceLine;
