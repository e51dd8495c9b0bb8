import type { ListedToken } from 'src/account/meterTokens';
import type { IconName } from 'src/assets/icons/outlines';
import { t } from 'src/i18n';
import {
  finalAnswers,
  proofOfDelivery,
  type SyncData,
} from 'src/stores/syncData';
import type { Tone } from 'src/theme';
import { amountLabel, moneyLabel } from 'src/utils/format';
import { dateTimeLabel } from 'src/wording/dates';

const LOOKS = {
  Issued: { icon: 'clock', tone: 'caution' },
  Unconfirmed: { icon: 'bluetooth', tone: 'notice' },
  RefusedHere: { icon: 'alert', tone: 'problem' },
  DeliveredRemote: { icon: 'signal', tone: 'good' },
  DeliveredBle: { icon: 'bluetooth', tone: 'good' },
  Failed: { icon: 'alert', tone: 'problem' },
  Refunded: { icon: 'reopen', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** The server's word on a token, moved on by what this phone heard from the meter. */
export function tokenCard(token: ListedToken, syncData: SyncData) {
  const held =
    token.state === 'Issued'
      ? syncData.tokens.find(({ creditToken }) => creditToken.id === token.id)
      : undefined;
  const proof = held && proofOfDelivery(syncData, held.creditToken);
  const serverSays = token.refunded ? 'Refunded' : token.state;
  const answered = held && finalAnswers(syncData, held.creditToken).length > 0;
  const meterSays = proof ? 'Unconfirmed' : 'RefusedHere';
  const shownState = answered ? meterSays : serverSays;
  const deliveredAt = proof?.at ?? token.deliveredAt;
  return {
    ...LOOKS[shownState],
    refused: shownState === 'Failed' || shownState === 'RefusedHere',
    amount: amountLabel(token.amount, token.currency),
    paid: dateTimeLabel(token.issuedAt),
    tag: t(`bluetooth.tokens.${shownState}.tag`),
    story: t(`bluetooth.tokens.${shownState}.story`, {
      credited: moneyLabel(token.credited, token.currency),
      at: deliveredAt ? dateTimeLabel(deliveredAt) : '',
    }),
    reference: t('bluetooth.tokens.reference', {
      reference: token.paymentReference,
    }),
    digits: shownState === 'Issued' ? held?.creditToken.token : undefined,
  };
}

/** With no connection, the keychain may hold tokens that the list has never seen. */
export function withHeldTokens(
  listed: ListedToken[] | null,
  held: ListedToken[],
) {
  const unlisted = held.filter(
    ({ id }) => !listed?.some(token => token.id === id),
  );
  if (unlisted.length === 0) return listed;
  return [...unlisted, ...(listed ?? [])].sort((a, b) => b.tid - a.tid);
}
