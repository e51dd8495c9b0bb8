import {
  MOST_REPORTS_IN_UPLOAD,
  type ReportVerdict,
} from '@smart-gas-meter/domain/wire/tokens';
import { createStore } from 'zustand';
import { serverNow } from 'src/hooks/useClock';
import { currentSession } from 'src/hooks/useSession';
import { asFailure } from 'src/networking/failure';
import { sendGuestReports, sendMeterReports } from 'src/networking/tokens';
import { toBase64 } from 'src/utils/base64';
import {
  heldIn,
  isOfErrand,
  type Carried,
  type Errand,
  type HeardReport,
  type SyncScope,
} from './carried';
import { carriedStore, changeCarried, restoreCarried } from './carriedStore';
import type { MeterAnswer } from './meterLink';
import { refreshWaitingTokens } from './waitingTokens';

/** Undefined if a sign-out or a closed receipt has overtaken the meter's answer. */
function keyToUpload(
  carried: Carried,
  scope: SyncScope,
  digits: string | null,
) {
  if (!scope.guest) return currentSession() ? null : undefined;
  // A reading goes under the newest receipt, since an old one may have lapsed.
  return heldIn(carried, scope)
    .filter(held => digits === null || held.creditToken.token === digits)
    .pop()?.guestPaymentId;
}

export function saveAnswer(scope: SyncScope, answer: MeterAnswer) {
  const at = serverNow().toISOString();
  return changeCarried(carried => {
    const guestPaymentId = keyToUpload(carried, scope, answer.token);
    if (guestPaymentId === undefined) return carried;
    const heard: HeardReport = {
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
    return { ...carried, reports: [...carried.reports, heard] };
  });
}

/** By a report's base64: what the server has made of it since this launch. */
export type Verdicts = Partial<Record<string, ReportVerdict>>;
export const verdictStore = createStore<Verdicts>(() => ({}));

type UploadListener = (meterIds: string[]) => void;
const listeners = new Set<UploadListener>();

/** Tells when the server has newer balances than the screens. Returns how to stop. */
export function onReportsUploaded(listener: UploadListener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Null if the server may yet take them. */
async function verdictsOn(
  { meterId, guestPaymentId }: Errand,
  batch: HeardReport[],
): Promise<ReportVerdict[] | null> {
  const upload = { exchanges: batch.map(heard => heard.exchange) };
  try {
    const { verdicts } = await (guestPaymentId
      ? sendGuestReports(guestPaymentId, upload)
      : sendMeterReports(meterId, upload));
    return verdicts.length === batch.length ? verdicts : null;
  } catch (error) {
    const { kind, status } = asFailure(error);
    const noLongerOurs = kind === 'refused' && status === 404;
    return noLongerOurs ? batch.map(() => 'Rejected') : null;
  }
}

function settle(batch: HeardReport[], inOrder: ReportVerdict[]) {
  const verdicts: Verdicts = Object.fromEntries(
    batch.map(({ exchange }, index) => [exchange.report, inOrder[index]]),
  );
  verdictStore.setState(verdicts);
  return changeCarried(carried => ({
    ...carried,
    reports: carried.reports.flatMap(heard => {
      const verdict = verdicts[heard.exchange.report];
      if (!verdict) return [heard];
      return verdict === 'Rejected' ? [] : [{ ...heard, confirmed: true }];
    }),
  }));
}

async function uploadAll() {
  await restoreCarried();
  let unsent = carriedStore.getState().reports.filter(h => !h.confirmed);
  const settledMeters = new Set<string>();
  for (let next = unsent[0]; next; next = unsent[0]) {
    const ofErrand = unsent.filter(isOfErrand(next));
    const batch = ofErrand.slice(0, MOST_REPORTS_IN_UPLOAD);
    const verdicts = await verdictsOn(next, batch);
    if (verdicts) {
      await settle(batch, verdicts);
      settledMeters.add(next.meterId);
    }
    // One meter's trouble does not hold back another's reports.
    const done = verdicts ? batch : ofErrand;
    unsent = unsent.filter(heard => !done.includes(heard));
  }
  if (settledMeters.size === 0) return;
  listeners.forEach(listener => listener([...settledMeters]));
  await refreshWaitingTokens();
}

let lastUpload = Promise.resolve();

/** What fails to go stays in the outbox for the next call. */
export function uploadReports() {
  lastUpload = lastUpload.then(uploadAll, uploadAll);
  return lastUpload;
}
