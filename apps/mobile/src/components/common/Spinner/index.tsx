import { ActivityIndicator } from 'react-native';
import { type Ink, useInk } from '../inks';

/** Unspoken: the control or text beside it says what is going on. */
const Spinner = ({ ink = 'accent', large }: { ink?: Ink; large?: boolean }) => (
  <ActivityIndicator
    aria-hidden
    color={useInk(ink)}
    size={large ? 'large' : 'small'}
  />
);

export default Spinner;
