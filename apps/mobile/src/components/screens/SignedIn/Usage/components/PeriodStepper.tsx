import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Across, Down, Label } from 'src/components/common';
import { gaps } from 'src/theme';
import StepArrow from './StepArrow';

interface PeriodStepperProps {
  label: string;
  stepsBack: number;
  onChange(stepsBack: number): void;
}

const PeriodStepper = ({ label, stepsBack, onChange }: PeriodStepperProps) => {
  const { t } = useTranslation();
  return (
    <Across gap={0} style={styles.row}>
      <StepArrow
        way="earlier"
        label={t('statements.usage.earlier')}
        onPress={() => onChange(stepsBack + 1)}
      />
      <Down grow aria-live="polite">
        <Label weight="semibold" centred>
          {label}
        </Label>
      </Down>
      <StepArrow
        way="later"
        label={t('statements.usage.later')}
        disabled={stepsBack === 0}
        onPress={() => onChange(stepsBack - 1)}
      />
    </Across>
  );
};

const styles = StyleSheet.create({ row: { marginVertical: -gaps.small } });

export default PeriodStepper;
