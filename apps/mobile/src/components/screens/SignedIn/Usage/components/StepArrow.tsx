import { StyleSheet } from 'react-native';
import { Icon, Tappable } from 'src/components/common';

interface StepArrowProps {
  way: 'earlier' | 'later';
  label: string;
  disabled?: boolean;
  onPress(): void;
}

const ICONS = { earlier: 'chevronLeft', later: 'chevronRight' } as const;

const StepArrow = ({ way, label, disabled, onPress }: StepArrowProps) => (
  <Tappable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    repeats
    pressedScale={0.9}
    style={[styles.arrow, disabled && styles.spent]}>
    <Icon name={ICONS[way]} ink="accent" size={24} />
  </Tappable>
);

const styles = StyleSheet.create({
  arrow: { alignItems: 'center', justifyContent: 'center' },
  spent: { opacity: 0.25 },
});

export default StepArrow;
