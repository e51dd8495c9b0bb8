import { answerTo } from '@smart-gas-meter/domain/creditEvidence';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { SettingsAndLog } from '@smart-gas-meter/domain/wire/management';
import { linkedMeters } from 'src/account/linkedMeters';
import { meterCredit } from 'src/account/meterCredit';
import { reportCrash } from 'src/device/crashReports';
import { SyncFailure, type SyncProblem } from 'src/device/syncFailure';
import { asFailure } from 'src/networking';
import { currentSession } from 'src/stores/session';
import { dataOf, type HeldToken } from 'src/stores/syncData';
import { heldSyncData, restoreSyncData } from 'src/stores/syncDataStore';
import { fromBase64 } from 'src/utils/base64';
import type { MeterAnswer, SyncJob, SyncStep } from './meterLink';
import { saveAnswer, saveAndUploadLog, uploadReports } from './outbox';
import { meterLink } from './phoneLink';
import {
  collectChallenge,
  collectSettings,
  heldChallenge,
} from './preparation';
import { Waiter } from './waiting';

/** A weak signal must not keep the customer at the meter, unless the credit depends on it. */
const SERVER_WAIT_MS = { usual: 3 * SECOND_MS, forCredit: 10 * SECOND_MS };

export interface SyncTarget {
  meterId: string;
  serial: string;
  bleId: string;
}

interface SyncWatcher {
  signal: AbortSignal;
  onTokens(tokens: HeldToken[]): void;
  onStep(step: SyncStep): void;
  onAnswer(answer: MeterAnswer): void;
  /** After the result, while there are days to read in the meter's log. */
  onReadingLog(isReading: boolean): void;
}

/** Even a token that the phone saw arrive goes again, until the server has checked that answer. */
function tokensToSend({ meterId, serial }: SyncTarget) {
  const credit = meterCredit(meterId);
  const { tokens, reports } = credit ?? dataOf(heldSyncData(), meterId);
  return tokens.filter(
    token =>
      token.state === 'Issued' &&
      token.serial === serial &&
      credit?.places[token.id] !== 'Void' &&
      !answerTo(token, reports)?.confirmed,
  );
}

function stopFor(problem: SyncProblem): never {
  if (currentSession()) void linkedMeters().refresh();
  throw new SyncFailure(problem);
}

/** With no connection, what the phone already holds stands. */
async function settingsIfStillOurs({ meterId, bleId }: SyncTarget) {
  const fresh = await collectSettings(meterId).catch((error: unknown) =>
    asFailure(error).code === 'SupplyClosed'
      ? stopFor('SupplyClosed')
      : undefined,
  );
  return fresh && fresh.bleId !== bleId ? stopFor('MeterReplaced') : fresh;
}

/** Settles once the meter is updated. Its log is then read, saved and sent with nobody waiting. */
function syncThenReadLog(
  meterId: string,
  job: SyncJob,
  given: SettingsAndLog | undefined,
  onReadingLog: SyncWatcher['onReadingLog'],
) {
  const forThisMeter = given?.bleId === job.bleId ? given : undefined;
  const entries: MeterAnswer[] = [];
  return new Promise<void>((updated, failed) => {
    meterLink
      .sync({
        ...job,
        settings: forThisMeter?.settings
          ? fromBase64(forThisMeter.settings)
          : undefined,
        logAfter: forThisMeter?.logAfter,
        onUpdated: updated,
        onLogEntry(entry) {
          entries.push(entry);
          if (entry.report.logged === 'Midnight') onReadingLog(true);
        },
      })
      .then(updated, failed)
      .then(() => {
        onReadingLog(false);
        return saveAndUploadLog(meterId, entries);
      })
      .catch(reportCrash);
  });
}

/** Takes all of a meter's waiting credit to it, whoever paid, and its answers to the outbox. */
export async function syncMeter(
  target: SyncTarget,
  { signal, onTokens, onStep, onAnswer, onReadingLog }: SyncWatcher,
) {
  const { meterId, serial, bleId } = target;
  await restoreSyncData();
  const waitMs =
    SERVER_WAIT_MS[
      meterCredit(meterId)?.waitingElsewhere ? 'forCredit' : 'usual'
    ];
  const wait = new Waiter(signal);
  const [serverAnswers, fresh] = await Promise.all([
    wait.atMost(waitMs, () => collectChallenge(meterId)),
    wait.atMost(SERVER_WAIT_MS.usual, () => settingsIfStillOurs(target)),
  ]);
  const job: SyncJob = {
    bleId,
    nonce: heldChallenge(meterId),
    signal,
    onStep,
    async collectTokens() {
      if (serverAnswers) await wait.atMost(waitMs, uploadReports);
      const tokens = tokensToSend(target);
      onTokens(tokens);
      return tokens;
    },
    async onAnswer(answer) {
      await saveAnswer(meterId, serial, answer);
      if (!answer.isOld) onAnswer(answer);
    },
  };
  try {
    const held = dataOf(heldSyncData(), meterId).settingsAndLog;
    await syncThenReadLog(meterId, job, fresh ?? held, onReadingLog);
  } finally {
    void uploadReports();
  }
}
