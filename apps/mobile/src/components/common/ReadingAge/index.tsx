import type { Instant } from '@smart-gas-meter/domain/wire/common';
import { useTranslation } from 'react-i18next';
import { useClock } from 'src/hooks';
import { ageLabel } from 'src/wording/dates';
import Label from '../Label';

interface ReadingAgeProps {
  at: Instant;
  /** Puts the age into a sentence. By default, "Last updated …". */
  wording?(age: string): string;
}

/** The one line that says how old something is. It keeps itself up to date. */
const ReadingAge = ({ at, wording }: ReadingAgeProps) => {
  const { t } = useTranslation();
  const age = ageLabel(at, useClock());
  return (
    <Label size="note" ink="soft">
      {wording ? wording(age) : t('common.lastUpdated', { age })}
    </Label>
  );
};

export default ReadingAge;
