import {
  MOST_REPORTS_IN_UPLOAD,
  type ReportVerdict,
} from '@smart-gas-meter/domain/wire/tokens';
import { accountApi, publicApi } from 'src/account/api';
import { linkedMeters } from 'src/account/linkedMeters';
import { refreshCachedTokens } from 'src/account/meterTokens';
import { refreshWaitingTokens } from 'src/account/waitingTokens';
import { asFailure, sendGuestReports, sendMeterReports } from 'src/networking';
import { serverNow } from 'src/stores/serverClock';
import { currentSession } from 'src/stores/session';
import {
  hasSameAccess,
  heldIn,
  type SavedReport,
  type SyncAccess,
  type SyncData,
  type SyncScope,
} from 'src/stores/syncData';
import {
  changeSyncData,
  restoreSyncData,
  syncDataStore,
} from 'src/stores/syncDataStore';
import { type Verdicts, verdictStore } from 'src/stores/verdicts';
import { toBase64 } from 'src/utils/base64';
import type { MeterAnswer } from './meterLink';

/** Undefined if a sign-out or a closed receipt has overtaken the meter's answer. */
function keyToUpload(
  syncData: SyncData,
  scope: SyncScope,
  digits: string | null,
) {
  if (!scope.guest) return currentSession() ? null : undefined;
  // A reading goes under the newest receipt, since an old one may have lapsed.
  return heldIn(syncData, scope)
    .filter(held => digits === null || held.creditToken.token === digits)
    .pop()?.guestPaymentId;
}

export function saveAnswer(scope: SyncScope, answer: MeterAnswer) {
  const at = serverNow().toISOString();
  return changeSyncData(syncData => {
    const guestPaymentId = keyToUpload(syncData, scope, answer.token);
    if (guestPaymentId === undefined) return syncData;
    const heard: SavedReport = {
      meterId: scope.meterId,
      guestPaymentId,
      token: answer.token,
      exchange: {
        command: toBase64(answer.commandBytes),
        report: toBase64(answer.reportBytes),
      },
      report: answer.report,
      at,
      confirmed: false,
    };
    return { ...syncData, reports: [...syncData.reports, heard] };
  });
}

/** Null if the server may yet take them. */
async function verdictsOn(
  { meterId, guestPaymentId }: SyncAccess,
  batch: SavedReport[],
): Promise<ReportVerdict[] | null> {
  const upload = { exchanges: batch.map(heard => heard.exchange) };
  try {
    const { verdicts } = await (guestPaymentId
      ? sendGuestReports(publicApi, guestPaymentId, upload)
      : sendMeterReports(accountApi, meterId, upload));
    return verdicts.length === batch.length ? verdicts : null;
  } catch (error) {
    const { kind, status } = asFailure(error);
    const noLongerOurs = kind === 'refused' && status === 404;
    return noLongerOurs ? batch.map(() => 'Rejected') : null;
  }
}

function settle(batch: SavedReport[], inOrder: ReportVerdict[]) {
  const verdicts: Verdicts = Object.fromEntries(
    batch.map(({ exchange }, index) => [exchange.report, inOrder[index]]),
  );
  verdictStore.setState(verdicts);
  return changeSyncData(syncData => ({
    ...syncData,
    reports: syncData.reports.flatMap(heard => {
      const verdict = verdicts[heard.exchange.report];
      if (!verdict) return [heard];
      return verdict === 'Rejected' ? [] : [{ ...heard, confirmed: true }];
    }),
  }));
}

async function uploadAll() {
  await restoreSyncData();
  let unsent = syncDataStore.getState().reports.filter(h => !h.confirmed);
  const settledMeters = new Set<string>();
  for (let next = unsent[0]; next; next = unsent[0]) {
    const sameAccess = unsent.filter(hasSameAccess(next));
    const batch = sameAccess.slice(0, MOST_REPORTS_IN_UPLOAD);
    const verdicts = await verdictsOn(next, batch);
    if (verdicts) {
      await settle(batch, verdicts);
      settledMeters.add(next.meterId);
    }
    // One meter's trouble does not hold back another's reports.
    const done = verdicts ? batch : sameAccess;
    unsent = unsent.filter(heard => !done.includes(heard));
  }
  if (settledMeters.size === 0) return;
  // The server now has newer figures than the screens.
  if (currentSession()) void linkedMeters().refresh();
  refreshCachedTokens([...settledMeters]);
  await refreshWaitingTokens();
}

let lastUpload = Promise.resolve();

/** What fails to go stays in the outbox for the next call. */
export function uploadReports() {
  lastUpload = lastUpload.then(uploadAll, uploadAll);
  return lastUpload;
}
