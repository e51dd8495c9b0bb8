import type { MeterCredit } from 'src/account/meterCredit';
import type { ListedToken } from 'src/account/meterTokens';
import type { IconName } from 'src/assets/icons/outlines';
import { t } from 'src/i18n';
import type { HeldToken } from 'src/stores/syncData';
import type { Tone } from 'src/theme';
import { tokenStory } from 'src/topUp/tokenStory';
import { amountLabel, moneyLabel } from 'src/utils/format';
import { dateTimeLabel } from 'src/wording/dates';

const LOOKS = {
  Waiting: { icon: 'clock', tone: 'caution' },
  Unconfirmed: { icon: 'bluetooth', tone: 'notice' },
  RefusedHere: { icon: 'alert', tone: 'problem' },
  Network: { icon: 'signal', tone: 'good' },
  Bluetooth: { icon: 'bluetooth', tone: 'good' },
  Unknown: { icon: 'check', tone: 'good' },
  Void: { icon: 'meter', tone: 'neutral' },
  Refused: { icon: 'alert', tone: 'problem' },
  Refunded: { icon: 'reopen', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** The server's word on a token, moved on by what this phone heard from the meter. */
export function tokenCard(token: ListedToken, credit: MeterCredit) {
  const { place, route, heard, digits } = tokenStory(token, credit);
  const settled = place === 'OnMeter' ? route : place;
  const unsent = place === 'OnMeter' ? 'Unconfirmed' : 'RefusedHere';
  const shownState =
    heard?.confirmed === false && place !== 'Void' ? unsent : settled;
  const deliveredAt = heard?.at ?? token.deliveredAt;
  return {
    ...LOOKS[shownState],
    refused: place === 'Refused',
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
    digits: place === 'Waiting' ? digits : undefined,
  };
}

/** With no connection, the keychain may hold tokens that the list has never seen. */
export function withHeldTokens(
  listed: ListedToken[] | null,
  held: HeldToken[],
) {
  const unlisted = held.flatMap(
    ({ token, paymentReference, ...rest }): ListedToken[] =>
      rest.state === 'Issued' &&
      paymentReference &&
      !listed?.some(({ id }) => id === rest.id)
        ? [{ ...rest, paymentReference, deliveredAt: null, route: null }]
        : [],
  );
  if (unlisted.length === 0) return listed;
  return [...unlisted, ...(listed ?? [])].sort((a, b) => b.tid - a.tid);
}
