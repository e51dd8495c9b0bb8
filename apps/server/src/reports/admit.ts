import { createHash } from 'node:crypto';
import {
  COMMAND_BYTES,
  isManagement,
  REPORT_BODY_BYTES,
  type Command,
  type Report,
} from '@smart-gas-meter/domain/meterFrames';
import type { SettingsReceipt } from '@smart-gas-meter/domain/meterSettings';
import { HOUR_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import type { PlacedReceipt } from '../meter-settings/receipts';
import type { LockedDevice } from '../readings/lockedDevices';
import type { Reading } from '../readings/reading';
import type { Channel } from '../tokens/judgement';
import { predatesRestart, rankOf } from './counters';
import type { ReportResult } from './counts';
import { correctedTime, judgeClock } from './meterClock';
import type { Neighbours } from './neighbours';
import type { Notes } from './notes';
import type { Signed } from './signers';

export interface Arrival extends Signed {
  command: Command;
  report: Report;
  receipt: SettingsReceipt | null;
  result: ReportResult;
  /** Looked up only if the meter has already reported this counter or a higher one. */
  neighbours?: Neighbours;
}

/** One device's part of a batch, and what comes of it. */
export interface Hearing {
  device: LockedDevice;
  notes: Notes;
  arrivals: Arrival[];
  readings: Reading[];
  receipts: PlacedReceipt[];
  /** It has just spoken on its network, and not in answer to management: to answer that would be a loop. */
  invitesManagement: boolean;
}

/** Tells a repeat from a clash. An entry of the log is signed anew for each reader, so it goes by its content. */
export function fingerprintOf({ report, commandBytes, reportBytes }: Arrival) {
  if (!report.logged) return reportBytes.toString('hex', REPORT_BODY_BYTES);
  return createHash('sha256')
    .update(commandBytes.subarray(COMMAND_BYTES))
    .update(reportBytes.subarray(0, REPORT_BODY_BYTES))
    .digest()
    .toString('hex', 0, 16);
}

/** A low counter on a report that is plainly newer than the highest: the counter has started again. */
function contradictsCounter(
  { device, notes }: Hearing,
  report: Report,
  channel: Channel,
) {
  if (report.creditTotal > device.creditTotal) return true;
  if (channel !== 'network' || report.logged) return false;
  const at = report.meterTime * SECOND_MS + Math.min(notes.clockSlowBy, 0);
  return (
    at > (device.reportedAt ?? at) + HOUR_MS ||
    report.litres > (device.litres ?? Infinity)
  );
}

function resultOf(
  hearing: Hearing,
  arrival: Arrival,
  channel: Channel,
  now: number,
): ReportResult {
  const { report, neighbours } = arrival;
  if (predatesRestart(hearing.notes, report, now)) return 'BeforeRestart';
  const previous = hearing.readings.at(-1);
  const known =
    previous?.rank === rankOf(hearing.notes, report.counter)
      ? previous.tag
      : neighbours?.tag;
  if (known)
    return known === fingerprintOf(arrival) ? 'Repeated' : 'CounterClash';
  if (neighbours?.isArchived) return 'Repeated';
  return neighbours && contradictsCounter(hearing, report, channel)
    ? 'CounterClash'
    : 'Accepted';
}

/**
 * A reading's time is the meter's own, so that a withheld report cannot look
 * fresh; but never after now, and always in the order of the counters.
 */
function accept(
  hearing: Hearing,
  arrival: Arrival,
  channel: Channel,
  now: number,
) {
  const { device, notes, readings } = hearing;
  const { command, report, receipt, neighbours } = arrival;
  const { counter, litres, balance, creditTotal } = report;
  const claimed = report.meterTime * SECOND_MS;
  const latest = neighbours?.nextAt ?? now;
  const earliest = Math.max(
    device.openedAt,
    readings.at(-1)?.at ?? 0,
    (neighbours ? neighbours.previousAt : device.reportedAt) ?? 0,
  );
  const isLive = channel === 'network' && !neighbours && !report.logged;
  if (isLive) judgeClock(notes, claimed, earliest, now);
  const corrected = correctedTime(notes, claimed, earliest, latest);
  const at = Math.max(earliest, Math.min(corrected, latest));

  const rank = rankOf(notes, counter);
  const tag = fingerprintOf(arrival);
  readings.push({ at, rank, litres, balance, creditTotal, tag });
  if (receipt)
    hearing.receipts.push({ ...receipt, deviceId: device.id, rank, at });
  device.news[channel === 'network' ? 'heardAt' : 'syncAt'] =
    isLive && notes.lastLag ? now : at;
  if (neighbours) return;

  if (report.isManaged && counter > device.reportCounter + 1)
    notes.logAfter ??= device.reportCounter;
  if (report.isManaged && isLive && !isManagement(command))
    hearing.invitesManagement = true;
  notes.knowsOnlyTokens = !report.isManaged;
  device.reportCounter = counter;
  device.reportedAt = at;
  device.news.valveOpen = report.valveOpen;
  device.news.tamper = report.tamper;
}

/** An answer to a request for the log is the meter's word that it holds nothing in between. */
function followLog({ device, notes }: Hearing, { command, report }: Arrival) {
  if (notes.logAfter === null) return;
  if ((command.logAfter ?? Infinity) > notes.logAfter) return;
  const readUpTo = Math.max(notes.logAfter, report.counter);
  notes.logAfter = readUpTo < device.reportCounter ? readUpTo : null;
}

/** Gives each of one meter's reports its result, and turns the fresh ones into readings. */
export function admit(hearing: Hearing, channel: Channel, now: number): void {
  hearing.arrivals.sort((a, b) => a.report.counter - b.report.counter);
  for (const arrival of hearing.arrivals) {
    if (arrival.result === 'BeforeRestart') continue;
    const result = resultOf(hearing, arrival, channel, now);
    arrival.result = result;
    if (result === 'Accepted') accept(hearing, arrival, channel, now);
    if (result === 'Accepted' || result === 'Repeated')
      followLog(hearing, arrival);
  }
}
