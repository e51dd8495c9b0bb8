import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gaps } from 'src/theme';
import Panel from '../Panel';
import Rule from '../Rule';

/** A panel of lines with a rule between each two. */
const Lines = ({ children }: { children: ReactNode }) => (
  <Panel style={styles.panel}>
    {Children.toArray(children).map((line, index) => (
      <Fragment key={index}>
        {index > 0 && <Rule />}
        {line}
      </Fragment>
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: gaps.tiny },
});

export default Lines;
