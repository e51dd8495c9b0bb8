import type { IconName } from 'src/assets/icons/outlines';
import type { ListedToken } from 'src/hooks/useMeterTokens';
import { t } from 'src/i18n';
import { finalAnswers, proofOfDelivery, type Carried } from 'src/sync/carried';
import type { Tone } from 'src/theme';
import { amountLabel, dateTimeLabel, moneyLabel } from 'src/utils/format';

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
export function tokenCard(token: ListedToken, carried: Carried) {
  const held =
    token.state === 'Issued'
      ? carried.tokens.find(({ creditToken }) => creditToken.id === token.id)
      : undefined;
  const proof = held && proofOfDelivery(carried, held.creditToken);
  const serverSays = token.refunded ? 'Refunded' : token.state;
  const answered = held && finalAnswers(carried, held.creditToken).length > 0;
  const meterSays = proof ? 'Unconfirmed' : 'RefusedHere';
  const standing = answered ? meterSays : serverSays;
  const deliveredAt = proof?.at ?? token.deliveredAt;
  return {
    ...LOOKS[standing],
    refused: standing === 'Failed' || standing === 'RefusedHere',
    amount: amountLabel(token.amount, token.currency),
    paid: dateTimeLabel(token.issuedAt),
    tag: t(`bluetooth.tokens.${standing}.tag`),
    story: t(`bluetooth.tokens.${standing}.story`, {
      credited: moneyLabel(token.credited, token.currency),
      at: deliveredAt ? dateTimeLabel(deliveredAt) : '',
    }),
    reference: t('bluetooth.tokens.reference', {
      reference: token.paymentReference,
    }),
    digits: standing === 'Issued' ? held?.creditToken.token : undefined,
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
