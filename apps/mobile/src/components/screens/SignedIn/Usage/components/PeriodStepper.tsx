import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Across, Down, Icon, Label, Tappable } from 'src/components/common';
import { gaps } from 'src/theme';

interface PeriodStepperProps {
  label: string;
  stepsBack: number;
  onChange(stepsBack: number): void;
}

const ARROWS = {
  earlier: { icon: 'chevronLeft', step: 1 },
  later: { icon: 'chevronRight', step: -1 },
} as const;

const PeriodStepper = ({ label, stepsBack, onChange }: PeriodStepperProps) => {
  const { t } = useTranslation();
  function arrow(way: keyof typeof ARROWS) {
    const target = stepsBack + ARROWS[way].step;
    return (
      <Tappable
        aria-label={t(`statements.usage.${way}`)}
        disabled={target < 0}
        onPress={() => onChange(target)}
        pressedScale={0.9}
        style={[styles.arrow, target < 0 && styles.spent]}>
        <Icon name={ARROWS[way].icon} ink="accent" size={24} />
      </Tappable>
    );
  }
  return (
    <Across gap={0} style={styles.row}>
      {arrow('earlier')}
      <Down grow aria-live="polite">
        <Label weight="semibold" centred>
          {label}
        </Label>
      </Down>
      {arrow('later')}
    </Across>
  );
};

const styles = StyleSheet.create({
  row: { marginVertical: -gaps.small },
  arrow: { alignItems: 'center', justifyContent: 'center' },
  spent: { opacity: 0.25 },
});

export default PeriodStepper;
