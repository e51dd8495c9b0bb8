import {
  MOST_REPORTS_IN_UPLOAD,
  type SignedExchange,
  type SyncReply,
} from '@smart-gas-meter/domain/wire/tokens';
import { publicApi } from 'src/account/api';
import { linkedMeters } from 'src/account/linkedMeters';
import { changeMeterData, keepCreditView } from 'src/account/meterData';
import { refreshCachedTokens } from 'src/account/meterTokens';
import { asFailure, sendReports } from 'src/networking';
import { serverNow } from 'src/stores/serverClock';
import { currentSession } from 'src/stores/session';
import {
  type MeterData,
  type SavedReport,
  unsentReports,
  withWaitingTokens,
} from 'src/stores/syncData';
import { heldSyncData, restoreSyncData } from 'src/stores/syncDataStore';
import { type Verdicts, verdictStore } from 'src/stores/verdicts';
import { toBase64 } from 'src/utils/base64';
import { createTurns } from 'src/utils/turns';
import type { MeterAnswer } from './meterLink';

const exchangeOf = (answer: MeterAnswer): SignedExchange => ({
  command: toBase64(answer.commandBytes),
  report: toBase64(answer.reportBytes),
});

export function saveAnswer(
  meterId: string,
  serial: string,
  answer: MeterAnswer,
) {
  const heard: SavedReport = {
    serial,
    token: answer.token,
    exchange: exchangeOf(answer),
    report: answer.report,
    at: serverNow().toISOString(),
    confirmed: false,
  };
  return changeMeterData(meterId, data => ({
    ...data,
    reports: answer.isOld ? [heard, ...data.reports] : [...data.reports, heard],
  }));
}

/** Until the server is asked again, the next sync starts where this one ended. */
export async function saveAndUploadLog(
  meterId: string,
  entries: MeterAnswer[],
) {
  const logAfter = entries[entries.length - 1]?.report.counter;
  if (logAfter === undefined) return;
  await changeMeterData(meterId, ({ log = [], settingsAndLog, ...data }) => ({
    ...data,
    settingsAndLog: settingsAndLog && { ...settingsAndLog, logAfter },
    log: [...log, ...entries.map(exchangeOf)],
  }));
  await uploadReports();
}

type Reply = Pick<SyncReply, 'verdicts' | 'tokens' | 'meter'>;

/** It needs no session: the meter's signature is the proof. Null if the server may yet take them. */
async function replyTo(
  meterId: string,
  exchanges: SignedExchange[],
): Promise<Reply | null> {
  try {
    const reply = await sendReports(publicApi, { meterId, exchanges });
    return reply.verdicts.length === exchanges.length ? reply : null;
  } catch (error) {
    return asFailure(error).code === 'MeterNotFound'
      ? { verdicts: exchanges.map(() => 'Rejected'), tokens: null, meter: null }
      : null;
  }
}

function settle(whenAsked: MeterData, batch: SavedReport[], reply: Reply) {
  const verdicts: Verdicts = Object.fromEntries(
    batch.map(({ exchange }, index) => [
      exchange.report,
      reply.verdicts[index],
    ]),
  );
  verdictStore.setState(verdicts);
  return keepCreditView(whenAsked.meterId, reply.meter, data => ({
    ...(reply.tokens ? withWaitingTokens(data, reply.tokens, whenAsked) : data),
    reports: data.reports.flatMap(heard => {
      const verdict = verdicts[heard.exchange.report];
      if (!verdict) return [heard];
      return verdict === 'Rejected' ? [] : [{ ...heard, confirmed: true }];
    }),
  }));
}

/** Says whether the server took any. */
async function uploadOf(data: MeterData) {
  const unsent = unsentReports(data);
  let sent = 0;
  while (sent < unsent.length) {
    const batch = unsent.slice(sent, sent + MOST_REPORTS_IN_UPLOAD);
    const reply = await replyTo(
      data.meterId,
      batch.map(heard => heard.exchange),
    );
    if (!reply) break;
    await settle(data, batch, reply);
    sent += batch.length;
  }
  return sent > 0;
}

async function uploadLogOf({ meterId, log = [] }: MeterData) {
  for (let sent = 0; sent < log.length; sent += MOST_REPORTS_IN_UPLOAD) {
    const batch = log.slice(sent, sent + MOST_REPORTS_IN_UPLOAD);
    if (!(await replyTo(meterId, batch))) return;
    await changeMeterData(meterId, data => ({
      ...data,
      log: data.log?.filter(entry => !batch.includes(entry)),
    }));
  }
}

const inLogTurn = createTurns();
const inReportTurn = createTurns();

const uploadLogs = () =>
  inLogTurn(async () => {
    for (const data of heldSyncData()) await uploadLogOf(data);
  });

/** What fails to go stays in the outbox for the next call. Logs follow by themselves, so that credit never waits for one. */
export const uploadReports = () =>
  inReportTurn(async () => {
    await restoreSyncData();
    const settled: string[] = [];
    for (const data of heldSyncData())
      if (await uploadOf(data)) settled.push(data.meterId);
    void uploadLogs();
    if (settled.length === 0 || !currentSession()) return;
    // The server now has newer figures than the screens.
    void linkedMeters().refresh();
    refreshCachedTokens(settled);
  });
