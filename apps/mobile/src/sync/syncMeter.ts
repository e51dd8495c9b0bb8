import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { CreditToken } from '@smart-gas-meter/domain/wire/tokens';
import { refreshWaitingTokens } from 'src/account/waitingTokens';
import {
  issuedTokens,
  proofOfDelivery,
  type SyncScope,
} from 'src/stores/syncData';
import { restoreSyncData, syncDataStore } from 'src/stores/syncDataStore';
import type { MeterAnswer, SyncStep } from './meterLink';
import { saveAnswer, uploadReports } from './outbox';
import { meterLink } from './phoneLink';
import { Waiter } from './waiting';

/** A weak signal must not keep the customer standing at the meter. */
const LAST_LOOK_MS = 3 * SECOND_MS;

interface SyncWatcher {
  signal: AbortSignal;
  onTokens(tokens: CreditToken[]): void;
  onStep(step: SyncStep): void;
  onAnswer(answer: MeterAnswer): void;
}

/** Takes what the phone holds to the meter, and the meter's answers to the outbox. */
export async function syncMeter(
  scope: SyncScope,
  bleId: string,
  { signal, onTokens, onStep, onAnswer }: SyncWatcher,
) {
  await restoreSyncData();
  await new Waiter(signal).atMost(LAST_LOOK_MS, refreshWaitingTokens);
  const syncData = syncDataStore.getState();
  // Even a token that the phone saw arrive goes again: only the server can tell a true answer.
  const tokens = issuedTokens(syncData, scope);
  const seenToArrive = (digits: string | null) =>
    tokens.some(
      sent => sent.token === digits && proofOfDelivery(syncData, sent),
    );
  onTokens(tokens);
  try {
    await meterLink.sync({
      bleId,
      tokens,
      signal,
      onStep,
      async onAnswer(answer) {
        await saveAnswer(scope, answer);
        const resent = answer.resent && !seenToArrive(answer.token);
        onAnswer({ ...answer, resent });
      },
    });
  } finally {
    void uploadReports();
  }
}
