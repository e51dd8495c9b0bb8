import { asksToRetry, type Report } from '@smart-gas-meter/domain/meterFrames';
import { SyncFailure } from '../device/syncFailure';
import type { SyncJob, TokenToSend } from './meterLink';
import type { MeterVisit } from './meterVisit';

/** More than a meter keeps, so that only a faulty one is cut short. */
const MOST_LOG_ENTRIES = 400;
const READING = { name: 'Reading' } as const;

/** They go ahead of credit, since they may clear an earlier customer's balance. A meter that will not take them still gets its credit. */
async function sendSettings(visit: MeterVisit, job: SyncJob, reading: Report) {
  if (!reading.isManaged || !job.settings) return null;
  const answer = await visit.offer({ settings: job.settings }, READING);
  if (answer?.report.logged !== 'Settings') return null;
  return { ...answer, isOld: answer.report.counter < reading.counter };
}

async function sendTokens(
  visit: MeterVisit,
  job: SyncJob,
  tokens: TokenToSend[],
) {
  for (const [index, token] of tokens.entries()) {
    const answer = await visit.ask(
      { token },
      { name: 'Sending', position: index + 1, count: tokens.length },
    );
    await job.onAnswer(answer);
    const { outcome } = answer.report;
    // A newer token that overtook this one could make the meter refuse it as old.
    if (asksToRetry(outcome)) {
      throw new SyncFailure(outcome === 'Overflow' ? 'Overflow' : 'LockedOut');
    }
  }
}

async function readLog(
  visit: MeterVisit,
  job: SyncJob,
  from: number,
  mustYield: () => boolean,
) {
  let logAfter = from;
  for (let count = 0; count < MOST_LOG_ENTRIES && !mustYield(); count++) {
    const answer = await visit.askOnce({ logAfter });
    logAfter = answer.report.counter;
    job.onLogEntry?.(answer);
    if (!answer.report.logged) return;
  }
}

/** One sync, in order. `mustYield` says that something else is waiting for the radio. */
export async function takeSyncSteps(
  visit: MeterVisit,
  job: SyncJob,
  mustYield: () => boolean,
) {
  await visit.find();
  const reading = await visit.ask({}, READING);
  const receipt = await sendSettings(visit, job, reading.report);
  // Not sooner: its balance may hold an adjustment, which the server would count again if it had no receipt.
  await job.onAnswer(reading);
  if (receipt) await job.onAnswer(receipt);
  const tokens = [...(await job.collectTokens())].sort((a, b) => a.tid - b.tid);
  await sendTokens(visit, job, tokens);
  job.onUpdated?.();
  if (!reading.report.isManaged || job.logAfter === undefined) return;
  // The meter keeps its log, so the next sync reads whatever this one could not.
  await readLog(visit, job, job.logAfter, mustYield).catch(error => {
    if (!(error instanceof SyncFailure)) throw error;
  });
}
