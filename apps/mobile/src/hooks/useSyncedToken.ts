import { moneyText } from '@smart-gas-meter/domain/money';
import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { proofOfDelivery } from 'src/sync/carried';
import { useCarried } from './useCarried';

/** The meter's answer, if it told this phone that it has a token which the server still shows as waiting. */
export function useSyncedToken(token: CreditToken | null) {
  const carried = useCarried();
  const proof = token?.state === 'Issued' && proofOfDelivery(carried, token);
  if (!proof) return null;
  const { balance, valveOpen } = proof.report;
  return {
    balance: moneyText(balance),
    valveOpen,
    at: proof.at,
    reported: proof.confirmed,
  };
}
