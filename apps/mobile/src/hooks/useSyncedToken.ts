import { moneyText } from '@smart-gas-meter/domain/money';
import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { proofOfDelivery } from 'src/stores/syncData';
import { useSyncData } from './useSyncData';

/** The meter's answer, if it told this phone that it has a token which the server still shows as waiting. */
export function useSyncedToken(token: CreditToken | null) {
  const syncData = useSyncData();
  const proof = token?.state === 'Issued' && proofOfDelivery(syncData, token);
  if (!proof) return null;
  const { balance, valveOpen } = proof.report;
  return {
    balance: moneyText(balance),
    valveOpen,
    at: proof.at,
    reported: proof.confirmed,
  };
}
