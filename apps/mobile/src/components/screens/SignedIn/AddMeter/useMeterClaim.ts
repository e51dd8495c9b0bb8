import type { MeterQuery } from '@smart-gas-meter/domain/consumerNumber';
import {
  isNicknameTooLong,
  tidyNickname,
} from '@smart-gas-meter/domain/nickname';
import { MOST_LINKED_METERS } from '@smart-gas-meter/domain/wire/meters';
import { useState } from 'react';
import { accountApi } from 'src/account/api';
import { keepMeter } from 'src/account/linkedMeters';
import { offeredMeters } from 'src/account/profile';
import { useAction, useMeterQuery, useMeters, useResource } from 'src/hooks';
import { t } from 'src/i18n';
import { linkMeter, requestOwnershipCode } from 'src/networking';
import { flashMessage } from 'src/utils/toast';

/** A duplicate and a full account are caught here so that no code is sent in vain; the server checks both again. */
export function useMeterClaim(onLinked: () => void) {
  const linked = useMeters().data ?? [];
  const offered = useResource(offeredMeters()).data ?? [];
  const [nickname, setNickname] = useState('');
  const [claimed, setClaimed] = useState<MeterQuery | null>(null);
  const [whereSent, setWhereSent] = useState<string | null>(null);
  const fields = useMeterQuery((): void => sending.clearFailure());
  const isLinked = ({ consumerNumber }: MeterQuery) =>
    linked.some(
      meter => !meter.closed && meter.consumerNumber === consumerNumber,
    );

  const sending = useAction(async (offer?: MeterQuery) => {
    const query = offer ?? fields.read();
    if (!query || isNicknameTooLong(nickname)) return;
    if (isLinked(query)) {
      fields.refuse({ number: t('accounts.addMeter.alreadyLinked') });
      return;
    }
    setClaimed(query);
    try {
      const { mobileEnding } = await requestOwnershipCode(accountApi, query);
      setWhereSent(t('accounts.addMeter.sentTo', { ending: mobileEnding }));
    } catch (error) {
      if (!fields.takeRefusal(error)) throw error;
    }
  });

  return {
    full: linked.length >= MOST_LINKED_METERS,
    offers: offered.filter(offer => !isLinked(offer)),
    takeOffer(offer: MeterQuery) {
      fields.numberField.onChangeText(offer.consumerNumber);
      void sending.run(offer);
    },
    fields,
    nickname,
    setNickname,
    sending,
    enterCode: () => setWhereSent(t('accounts.addMeter.lookOnMobile')),
    codeStep: claimed &&
      whereSent !== null && {
        message: whereSent,
        resend: () => requestOwnershipCode(accountApi, claimed),
        onBack: () => setWhereSent(null),
        async verify(code: string) {
          keepMeter(
            await linkMeter(accountApi, {
              consumerNumber: claimed.consumerNumber,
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
