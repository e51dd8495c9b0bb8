import {
  REPORT_BODY_BYTES,
  type Command,
  type Report,
} from '@smart-gas-meter/domain/meterFrames';
import { HOUR_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Queryable } from '../adapters/database';
import { groupBy } from '../groupBy';
import {
  lockDevices,
  saveDevices,
  type LockedDevice,
} from '../readings/lockedDevices';
import type { Reading } from '../readings/reading';
import { addToSeries } from '../readings/series';
import type { Services } from '../services';
import type { MeterAnswer } from '../tokens/judgement';
import { recordTokenOutcomes } from '../tokens/outcomes';
import type { ReportResult } from './counts';
import { readNeighbours, type Neighbours } from './neighbours';
import type { Signed } from './signers';
import { counterClashes } from './tables';

export type Channel = MeterAnswer['channel'];

export interface Arrival extends Signed {
  command: Command;
  report: Report;
  result: ReportResult;
  /** Looked up only if the meter has already reported this counter or a higher one. */
  neighbours?: Neighbours;
}

/**
 * The meter's own time, so that a withheld report cannot look fresh; but never
 * after now, and always in the order of the counters, which the balance follows.
 */
function timeOf(
  { report, neighbours }: Arrival,
  channel: Channel,
  earliest: number,
  now: number,
): number {
  const claimed = report.meterTime * SECOND_MS;
  // A clock that was reset would otherwise hold a live meter at one instant for good.
  const isClockLost =
    channel === 'network' && !neighbours && claimed < earliest - HOUR_MS;
  const latest = neighbours?.nextAt ?? now;
  return Math.max(earliest, Math.min(isClockLost ? now : claimed, latest));
}

function noteReport(
  device: LockedDevice,
  channel: Channel,
  report: Report,
  at: number,
) {
  device.news[channel === 'network' ? 'heardAt' : 'syncAt'] = at;
  if (report.counter < device.reportCounter) return;
  device.reportCounter = report.counter;
  device.reportedAt = at;
  device.news.valveOpen = report.valveOpen;
  device.news.tamper = report.tamper;
}

/** Gives each of one meter's reports its result, and turns the fresh ones into readings. */
function admit(
  device: LockedDevice,
  channel: Channel,
  arrivals: Arrival[],
  now: number,
): Reading[] {
  const readings: Reading[] = [];
  arrivals.sort((a, b) => a.report.counter - b.report.counter);
  for (const arrival of arrivals) {
    const { report, neighbours } = arrival;
    const { counter: rank, litres, balance, creditTotal } = report;
    const tag = arrival.reportBytes.toString('hex', REPORT_BODY_BYTES);
    const previous = readings.at(-1);
    const knownTag = previous?.rank === rank ? previous.tag : neighbours?.tag;
    if (knownTag) {
      arrival.result = knownTag === tag ? 'Repeated' : 'CounterClash';
      continue;
    }
    const earliest = Math.max(
      device.openedAt,
      previous?.at ?? 0,
      (neighbours ? neighbours.previousAt : device.reportedAt) ?? 0,
    );
    const at = timeOf(arrival, channel, earliest, now);
    readings.push({ at, rank, litres, balance, creditTotal, tag });
    noteReport(device, channel, report, at);
    arrival.result = 'Accepted';
  }
  return readings;
}

type Placed = { device: LockedDevice; arrival: Arrival }[];

async function findNeighbours(tx: Queryable, placed: Placed) {
  const late = placed.filter(
    ({ device, arrival }) => arrival.report.counter <= device.reportCounter,
  );
  const found = await readNeighbours(
    tx,
    late.map(({ device, arrival }) => ({
      deviceId: device.id,
      counter: arrival.report.counter,
    })),
  );
  late.forEach(({ arrival }, index) => (arrival.neighbours = found[index]));
}

async function raiseAlarms(tx: Queryable, now: Date, placed: Placed) {
  const clashes = placed
    .filter(({ arrival }) => arrival.result === 'CounterClash')
    .map(({ device, arrival }) => ({
      deviceId: device.id,
      counter: arrival.report.counter,
      at: now,
      message: Buffer.concat([arrival.commandBytes, arrival.reportBytes]),
    }));
  if (clashes.length > 0)
    await tx.insert(counterClashes).values(clashes).onConflictDoNothing();
}

/** Records reports whose signatures have been checked, and sets each one's result. */
export async function storeReports(
  services: Services,
  tx: Queryable,
  channel: Channel,
  genuine: Arrival[],
): Promise<void> {
  const bySerial = groupBy(genuine, arrival => arrival.serial);
  const locked = await lockDevices(tx, [...bySerial.keys()]);
  const now = services.clock.now();
  const placed: Placed = [];
  for (const arrival of genuine) {
    const device = locked.get(arrival.serial);
    if (device) placed.push({ device, arrival });
  }
  await findNeighbours(tx, placed);

  const readings = new Map<LockedDevice, Reading[]>();
  for (const device of locked.values()) {
    const arrivals = bySerial.get(device.serial) ?? [];
    readings.set(device, admit(device, channel, arrivals, now.getTime()));
  }
  await addToSeries(services, tx, readings);
  await saveDevices(services, tx, locked);
  await raiseAlarms(tx, now, placed);
  await recordTokenOutcomes(
    services,
    tx,
    placed
      .filter(({ arrival }) => arrival.result === 'Accepted')
      .map(({ device, arrival: { command, report } }) => ({
        deviceId: device.id,
        serial: device.serial,
        channel,
        command,
        report,
      })),
  );
}
