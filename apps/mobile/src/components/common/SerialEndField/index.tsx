import { SERIAL_END_DIGITS } from '@smart-gas-meter/domain/consumerNumber';
import { useTranslation } from 'react-i18next';
import EntryField from '../EntryField';

interface SerialEndFieldProps {
  value: string;
  problem?: string | null;
  onChangeText(typed: string): void;
  onSubmitEditing(): void;
}

/** Shown only once the server asks for it, after many wrong numbers from this phone's network. */
const SerialEndField = (field: SerialEndFieldProps) => {
  const { t } = useTranslation();
  return (
    <EntryField
      {...field}
      icon="meter"
      label={t('accounts.serialEnd.label', { digits: SERIAL_END_DIGITS })}
      hint={t('accounts.serialEnd.hint')}
      inputMode="numeric"
      autoComplete="off"
      autoFocus
    />
  );
};

export default SerialEndField;
