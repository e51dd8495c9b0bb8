import {
  CONSUMER_NUMBER_DIGITS,
  readConsumerNumber,
} from '@smart-gas-meter/domain/consumerNumber';
import {
  isNicknameTooLong,
  tidyNickname,
} from '@smart-gas-meter/domain/nickname';
import { MOST_LINKED_METERS } from '@smart-gas-meter/domain/wire/meters';
import { useState } from 'react';
import { accountApi } from 'src/account/api';
import { keepMeter } from 'src/account/linkedMeters';
import { useAction, useMeters } from 'src/hooks';
import { t } from 'src/i18n';
import { linkMeter, requestOwnershipCode } from 'src/networking';
import { flashMessage } from 'src/utils/toast';
import { codeFailureLine } from 'src/wording/codeWords';

interface SentCode {
  consumerNumber: string;
  mobileEnding: string;
}

/** A duplicate and a full account are caught here so that no code is sent in vain; the server checks both again. */
export function useMeterClaim(onLinked: () => void) {
  const linked = useMeters().data ?? [];
  const [number, setNumber] = useState('');
  const [nickname, setNickname] = useState('');
  const [numberProblem, setNumberProblem] = useState<string | null>(null);
  const [sent, setSent] = useState<SentCode | null>(null);

  const sending = useAction(async () => {
    const reading = readConsumerNumber(number);
    if (!reading.ok)
      return setNumberProblem(
        t(`quickPay.lookup.problem.${reading.problem}`, CONSUMER_NUMBER_DIGITS),
      );
    const { consumerNumber } = reading;
    if (linked.some(meter => meter.consumerNumber === consumerNumber)) {
      return setNumberProblem(t('accounts.addMeter.alreadyLinked'));
    }
    if (isNicknameTooLong(nickname)) return;
    setSent({
      consumerNumber,
      ...(await requestOwnershipCode(accountApi, consumerNumber)),
    });
  });
  const { failure } = sending;
  const unknown = failure?.code === 'MeterNotFound';

  return {
    full: linked.length >= MOST_LINKED_METERS,
    number,
    typeNumber(typed: string) {
      setNumber(typed);
      setNumberProblem(null);
      sending.clearFailure();
    },
    numberProblem: unknown ? t('quickPay.lookup.notFound') : numberProblem,
    nickname,
    setNickname,
    problem: failure && !unknown ? codeFailureLine(failure) : null,
    sending,
    codeStep: sent && {
      message: t('accounts.addMeter.sentTo', { ending: sent.mobileEnding }),
      resend: () => requestOwnershipCode(accountApi, sent.consumerNumber),
      onBack: () => setSent(null),
      async verify(code: string) {
        const { consumerNumber } = sent;
        keepMeter(
          await linkMeter(accountApi, {
            consumerNumber,
            code,
            nickname: tidyNickname(nickname),
          }),
        );
        flashMessage(t('accounts.addMeter.added'));
        onLinked();
      },
    },
  };
}
