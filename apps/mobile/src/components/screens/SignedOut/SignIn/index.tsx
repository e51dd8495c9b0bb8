import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { publicApi } from 'src/account/api';
import { startSession } from 'src/account/signInAndOut';
import {
  ActionButton,
  CodeEntry,
  CodeFailure,
  Down,
  EntryField,
  FlameMark,
  FormHeading,
  Lines,
  LinkLine,
  ScreenFrame,
} from 'src/components/common';
import { useAction, useJustSignedIn } from 'src/hooks';
import { requestSignInCode, verifySignInCode } from 'src/networking';
import { preferredLanguage } from 'src/stores/language';
import { signInCallerId } from 'src/stores/signInCaller';
import { gaps } from 'src/theme';
import type { ScreenProps } from 'src/types/routes';

const askerFor = (identifier: string) => ({
  identifier,
  callerId: signInCallerId(),
});

async function signIn(identifier: string, code: string) {
  const session = await verifySignInCode(publicApi, askerFor(identifier), code);
  useJustSignedIn.setState(true, true);
  await startSession(session);
}

const SignIn = ({ navigation }: ScreenProps<'SignIn'>) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const identifier = typed.trim();
  const [customersOnly, setCustomersOnly] = useState(false);
  async function askForCode(to: string) {
    const sent = await requestSignInCode(
      publicApi,
      askerFor(to),
      preferredLanguage(),
    );
    setCustomersOnly(!!sent.customersOnly);
  }
  const sending = useAction(async () => {
    if (!identifier) return;
    await askForCode(identifier);
    setSentTo(identifier);
  });
  const { failure } = sending;
  const invalid = failure?.code === 'IdentifierInvalid';

  if (sentTo !== null) {
    return (
      <CodeEntry
        message={t(
          customersOnly
            ? 'accounts.signIn.customersOnly'
            : 'accounts.signIn.sentTo',
          { identifier: sentTo },
        )}
        submitLabel={t('accounts.signIn.submit')}
        verify={code => signIn(sentTo, code)}
        resend={() => askForCode(sentTo)}
        onBack={() => setSentTo(null)}
      />
    );
  }

  return (
    <ScreenFrame
      showEnd={!!failure}
      footer={
        <ActionButton
          label={t('accounts.code.send')}
          onPress={sending.run}
          busy={sending.busy}
          disabled={!identifier}
        />
      }>
      <Down gap={gaps.wide}>
        <FlameMark size={48} />
        <FormHeading
          title={t('accounts.signIn.heading')}
          message={t('accounts.signIn.lead')}
        />
        <EntryField
          label={t('accounts.signIn.identifier')}
          icon={/[a-z@]/i.test(typed) ? 'mail' : 'mobile'}
          value={typed}
          onChangeText={text => {
            setTyped(text);
            sending.clearFailure();
          }}
          onSubmitEditing={() => sending.run()}
          problem={invalid ? t('accounts.signIn.invalid') : null}
          hint={t('accounts.signIn.hint')}
          inputMode="email"
          enterKeyHint="send"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </Down>
      {failure && !invalid && (
        <>
          <CodeFailure
            failure={failure}
            onHaveCode={() => setSentTo(identifier)}
          />
          <Lines>
            <LinkLine
              icon="wallet"
              tone="good"
              label={t('accounts.signIn.payInstead')}
              detail={t('accounts.signIn.payInsteadDetail')}
              onPress={() => navigation.replace('QuickPayLookup')}
            />
          </Lines>
        </>
      )}
    </ScreenFrame>
  );
};

export default SignIn;
