import { answerTo } from '@smart-gas-meter/domain/creditEvidence';
import {
  placeOfListed,
  type TokenPlace,
} from '@smart-gas-meter/domain/tokenPlace';
import type {
  CreditToken,
  TokenRoute,
} from '@smart-gas-meter/domain/wire/tokens';
import type { MeterCredit } from 'src/account/meterCredit';
import type { SavedReport } from 'src/stores/syncData';

/** Only the meter's "applied" says how a token arrived. "Used" may mean that it was keyed in. */
export const routeOf = (
  token: Pick<CreditToken, 'route'> | null,
  heard?: SavedReport,
): TokenRoute =>
  heard?.report.outcome === 'Applied'
    ? 'Bluetooth'
    : (token?.route ?? 'Unknown');

type Listed = Pick<
  CreditToken,
  'paymentReference' | 'state' | 'refunded' | 'credited' | 'route'
> &
  Partial<Pick<CreditToken, 'id' | 'serial'>>;

/** A row of a list, which may be an old copy, brought up to all that the phone knows. */
export function tokenStory(listed: Listed, credit: MeterCredit) {
  const held =
    listed.state === 'Issued'
      ? credit.tokens.find(({ id, paymentReference }) =>
          listed.id
            ? id === listed.id
            : paymentReference === listed.paymentReference,
        )
      : undefined;
  const heard = held && answerTo(held, credit.reports);
  const place: TokenPlace =
    (held && credit.places[held.id]) ??
    placeOfListed({ serial: credit.serial, ...listed }, credit);
  return { place, heard, route: routeOf(listed, heard), digits: held?.token };
}
