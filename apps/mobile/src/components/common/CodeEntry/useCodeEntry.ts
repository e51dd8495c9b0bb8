import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { CODE_DIGITS } from '@smart-gas-meter/domain/wire/account';
import moment from 'moment';
import { useState } from 'react';
import { useAction, useClock } from 'src/hooks';
import { t } from 'src/i18n';
import { asFailure } from 'src/networking';
import { serverNow } from 'src/stores/serverClock';
import { flashMessage } from 'src/utils/toast';
import { codeFailureLine } from 'src/wording/codeWords';

const RESEND_AFTER_SECONDS = 30;

export interface CodeCalls {
  /** Rejects with the server's refusal. */
  verify(code: string): Promise<unknown>;
  resend(): Promise<unknown>;
}

function whyUnusable(refusal?: string) {
  if (refusal === 'CodeIncorrect') return t('accounts.code.incorrect');
  if (refusal === 'CodeExpired') return t('accounts.code.expired');
  return refusal === 'NewCodeNeeded' ? t('accounts.code.newNeeded') : null;
}

const isAboutTheCode = (refusal?: string) =>
  whyUnusable(refusal) !== null || refusal === 'CodeLockedOut';

const inSeconds = (seconds: number) =>
  serverNow().getTime() + seconds * SECOND_MS;

/** "0:25", or null once the time has come. */
function timeUntil(deadline: number, now: Date) {
  const seconds = Math.ceil((deadline - now.getTime()) / SECOND_MS);
  return seconds > 0 ? moment.utc(seconds * SECOND_MS).format('m:ss') : null;
}

/** The server keeps the count of failures and the wait; this only shows them. */
export function useCodeEntry({ verify, resend }: CodeCalls) {
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() =>
    inSeconds(RESEND_AFTER_SECONDS),
  );
  const [lockedUntil, setLockedUntil] = useState(0);
  const now = useClock(SECOND_MS);

  const checking = useAction(async (typed: string) => {
    try {
      await verify(typed);
    } catch (error) {
      const { code: refusal, retryAfterSeconds } = asFailure(error);
      // A code that met a bad network stays typed, to be sent again.
      if (isAboutTheCode(refusal)) {
        setCode('');
        if (retryAfterSeconds) setLockedUntil(inSeconds(retryAfterSeconds));
      }
      throw error;
    }
  });

  const resending = useAction(async () => {
    checking.clearFailure();
    await resend();
    setResendAt(inSeconds(RESEND_AFTER_SECONDS));
    flashMessage(t('accounts.code.sentAgain'));
  });

  // In minutes, since a screen reader says the banner again at each change.
  const lockedMinutes = Math.ceil((lockedUntil - now.getTime()) / MINUTE_MS);
  const lockedFor =
    lockedMinutes > 0 ? t('common.minutes', { count: lockedMinutes }) : null;
  const failure = resending.failure ?? checking.failure;

  function check(typed: string) {
    resending.clearFailure();
    void checking.run(typed);
  }

  return {
    code,
    lockedFor,
    resendIn: timeUntil(resendAt, now),
    codeProblem: whyUnusable(failure?.code),
    problem:
      failure && !isAboutTheCode(failure.code)
        ? codeFailureLine(failure)
        : null,
    checking: checking.busy,
    resending: resending.busy,
    canSubmit: code.length === CODE_DIGITS && !lockedFor,
    submit: () => check(code),
    resend: resending.run,
    type(typed: string) {
      if (checking.busy || lockedFor || typed === code) return;
      setCode(typed);
      checking.clearFailure();
      if (typed.length === CODE_DIGITS) check(typed);
    },
  };
}
