import { useIsFocused } from '@react-navigation/native';
import {
  CODE_DIGITS,
  CODE_LIFE_MINUTES,
} from '@smart-gas-meter/domain/wire/account';
import { useTranslation } from 'react-i18next';
import { useBackPress } from 'src/hooks';
import { gaps } from 'src/theme';
import ActionButton from '../ActionButton';
import Banner from '../Banner';
import CodeBoxes from '../CodeBoxes';
import Down from '../Down';
import FormHeading from '../FormHeading';
import ScreenFrame from '../ScreenFrame';
import { type CodeCalls, useCodeEntry } from './useCodeEntry';

interface CodeEntryProps extends CodeCalls {
  title?: string;
  /** Where the code went. */
  message: string;
  submitLabel: string;
  /** Returns to the step that asked for the code. */
  onBack(): void;
}

/** The second step of signing in and of adding a meter. A whole code is sent as soon as it is typed. */
const CodeEntry = ({
  title,
  message,
  submitLabel,
  onBack,
  ...calls
}: CodeEntryProps) => {
  const { t } = useTranslation();
  const entry = useCodeEntry(calls);
  const { lockedFor, resendIn } = entry;
  useBackPress(onBack, useIsFocused());

  return (
    <ScreenFrame
      title={title}
      showEnd={!!entry.problem || !!lockedFor}
      onBack={onBack}
      footer={
        <ActionButton
          label={submitLabel}
          onPress={entry.submit}
          busy={entry.checking}
          disabled={!entry.canSubmit}
        />
      }>
      <Down gap={gaps.wide}>
        <FormHeading title={t('accounts.code.heading')} message={message} />
        <CodeBoxes
          label={t('accounts.code.label', { digits: CODE_DIGITS })}
          value={entry.code}
          onChange={entry.type}
          problem={entry.codeProblem}
          hint={t('accounts.code.life', { minutes: CODE_LIFE_MINUTES })}
        />
      </Down>
      {entry.problem && <Banner message={entry.problem} />}
      {lockedFor ? (
        <Banner
          tone="caution"
          icon="clock"
          title={t('accounts.code.lockedOut')}
          message={t('accounts.code.wait', { time: lockedFor })}
        />
      ) : (
        <ActionButton
          kind="link"
          label={
            resendIn
              ? t('accounts.code.resendIn', { time: resendIn })
              : t('accounts.code.resend')
          }
          onPress={entry.resend}
          busy={entry.resending}
          disabled={resendIn !== null}
        />
      )}
    </ScreenFrame>
  );
};

export default CodeEntry;
