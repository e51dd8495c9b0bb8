import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { currentSession } from 'src/hooks/useSession';
import { fetchWaitingTokens } from 'src/networking/tokens';
import { without, type HeldToken } from './carried';
import { carriedStore, changeCarried, restoreCarried } from './carriedStore';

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
  await restoreCarried();
  const heldBefore = carriedStore.getState().tokens;
  const reply = await fetchWaitingTokens().catch(() => null);
  if (!reply || turn < lastKept || currentSession() !== session) return;
  lastKept = turn;

  // A token kept from a receipt while the server was answering may be newer than the answer.
  const outlivesReply = (held: HeldToken) =>
    held.guestPaymentId !== null ||
    (!heldBefore.some(old => old.creditToken.id === held.creditToken.id) &&
      !reply.tokens.some(token => token.id === held.creditToken.id));
  await changeCarried(carried => ({
    ...carried,
    tokens: [
      ...reply.tokens.map(token => hold(token, null)),
      ...carried.tokens.filter(outlivesReply),
    ],
  }));
}

/** Keeps a receipt's token for a sync with no connection, and follows its state. */
export const keepToken = (token: CreditToken, guestPaymentId?: string) =>
  changeCarried(carried => {
    const fresh = hold(token, guestPaymentId ?? null);
    const isSame = (held: HeldToken) =>
      held.creditToken.id === token.id &&
      held.guestPaymentId === fresh.guestPaymentId;
    if (carried.tokens.some(isSame)) {
      const tokens = carried.tokens.map(held => (isSame(held) ? fresh : held));
      return { ...carried, tokens };
    }
    // A guest's is kept even once delivered, as their key for uploading a reading.
    return guestPaymentId || (token.state === 'Issued' && currentSession())
      ? { ...carried, tokens: [...carried.tokens, fresh] }
      : carried;
  });

export const forgetGuestSync = (paymentId: string) =>
  changeCarried(carried =>
    without(carried, item => item.guestPaymentId === paymentId),
  );
