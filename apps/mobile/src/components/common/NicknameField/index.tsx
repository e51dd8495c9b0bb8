import {
  isNicknameTooLong,
  nicknameLength,
} from '@smart-gas-meter/domain/nickname';
import { LONGEST_NICKNAME } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import EntryField from '../EntryField';

interface NicknameFieldProps {
  value: string;
  onChangeText(typed: string): void;
  onSubmitEditing(): void;
}

/** It has no `maxLength`, which would count an emoji twice and cut a paste unseen. */
const NicknameField = (field: NicknameFieldProps) => {
  const { t } = useTranslation();
  const most = LONGEST_NICKNAME;
  return (
    <EntryField
      {...field}
      icon="tag"
      label={t('accounts.nickname.label')}
      placeholder={t('accounts.nickname.example')}
      counter={t('accounts.nickname.counter', {
        length: nicknameLength(field.value),
        most,
      })}
      problem={
        isNicknameTooLong(field.value)
          ? t('accounts.nickname.tooLong', { most })
          : null
      }
      hint={t('accounts.nickname.hint')}
      enterKeyHint="done"
    />
  );
};

export default NicknameField;
