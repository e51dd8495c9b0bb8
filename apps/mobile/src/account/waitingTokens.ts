import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { fetchWaitingTokens } from 'src/networking';
import { currentSession } from 'src/stores/session';
import type { HeldToken } from 'src/stores/syncData';
import {
  changeSyncData,
  restoreSyncData,
  syncDataStore,
} from 'src/stores/syncDataStore';
import { accountApi } from './api';

const hold = (
  creditToken: CreditToken,
  guestPaymentId: string | null,
): HeldToken => ({ meterId: creditToken.meterId, guestPaymentId, creditToken });

let lastAsked = 0;
let lastKept = 0;

/** Never rejects: with no connection, the tokens already held stand. */
export async function refreshWaitingTokens() {
  const session = currentSession();
  if (!session) return;
  const turn = ++lastAsked;
  await restoreSyncData();
  const heldBefore = syncDataStore.getState().tokens;
  const reply = await fetchWaitingTokens(accountApi).catch(() => null);
  if (!reply || turn < lastKept || currentSession() !== session) return;
  lastKept = turn;

  // A token kept from a receipt while the server was answering may be newer than the answer.
  const outlivesReply = (held: HeldToken) =>
    held.guestPaymentId !== null ||
    (!heldBefore.some(old => old.creditToken.id === held.creditToken.id) &&
      !reply.tokens.some(token => token.id === held.creditToken.id));
  await changeSyncData(syncData => ({
    ...syncData,
    tokens: [
      ...reply.tokens.map(token => hold(token, null)),
      ...syncData.tokens.filter(outlivesReply),
    ],
  }));
}

/** Keeps a receipt's token for a sync with no connection, and follows its state. */
export const keepToken = (token: CreditToken, guestPaymentId?: string) =>
  changeSyncData(syncData => {
    const fresh = hold(token, guestPaymentId ?? null);
    const isSame = (held: HeldToken) =>
      held.creditToken.id === token.id &&
      held.guestPaymentId === fresh.guestPaymentId;
    if (syncData.tokens.some(isSame)) {
      const tokens = syncData.tokens.map(held => (isSame(held) ? fresh : held));
      return { ...syncData, tokens };
    }
    // A guest's is kept even once delivered, as their key for uploading a reading.
    return guestPaymentId || (token.state === 'Issued' && currentSession())
      ? { ...syncData, tokens: [...syncData.tokens, fresh] }
      : syncData;
  });
