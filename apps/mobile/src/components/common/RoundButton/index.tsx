import { StyleSheet } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { corners } from 'src/theme';
import Icon from '../Icon';
import IconDisc from '../IconDisc';
import Spinner from '../Spinner';
import Tappable from '../Tappable';

interface RoundButtonProps {
  icon: IconName;
  /** What a screen reader says, since there are no words to see. */
  label: string;
  onPress(): void;
  washed?: boolean;
  busy?: boolean;
}

const RoundButton = ({
  icon,
  label,
  onPress,
  washed,
  busy,
}: RoundButtonProps) => {
  const face = washed ? (
    <IconDisc icon={icon} />
  ) : (
    <Icon name={icon} size={24} />
  );
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      pressedScale={0.9}
      style={styles.button}>
      {busy ? <Spinner /> : face}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.capsule,
  },
});

export default RoundButton;
