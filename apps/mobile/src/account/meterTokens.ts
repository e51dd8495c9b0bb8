import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { fetchMeterTokens } from 'src/networking';
import { pagedResource } from 'src/stores/pagedResource';
import { accountApi } from './api';
import { followWaitingTokens } from './linkedMeters';

/** The list's cache is not encrypted, so the digits come from the keychain instead. */
export type ListedToken = Omit<CreditToken, 'token'>;

const withoutDigits = ({ token, ...listed }: CreditToken): ListedToken =>
  listed;

async function loadTokens(cursor: string | undefined, meterId: string) {
  const [page] = await Promise.all([
    fetchMeterTokens(accountApi, cursor, meterId),
    cursor === undefined && followWaitingTokens(),
  ]);
  return { ...page, items: page.items.map(withoutDigits) };
}

export const meterTokens = pagedResource(
  'tokens',
  loadTokens,
  token => token.id,
);

/** A list that was cached before a sync must not go on calling its tokens waiting. */
export function refreshCachedTokens(meterIds: string[]) {
  for (const meterId of meterIds) {
    const { firstPage } = meterTokens(meterId);
    if (firstPage.peek()) void firstPage.refresh();
  }
}
