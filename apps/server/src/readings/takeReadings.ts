import type { ReadingsResult } from '@smart-gas-meter/domain/wire/supplierData';
import type { Queryable } from '../adapters/database';
import { mapYielding } from '../bulkWork';
import {
  isFuture,
  quoted,
  readRegister,
  readTime,
  RowProblem,
} from '../http/supplierFields';
import type { Services } from '../services';
import { sql } from 'drizzle-orm';
import { givenRows, instantOf } from '../adapters/givenRows';
import { groupBy } from '../groupBy';
import { archivedUntil } from './archived';
import { lockDevices, saveDevices, type LockedDevice } from './lockedDevices';
import { unsignedReading, type Reading } from './reading';
import { looksLikeSerial } from './serials';
import { addToSeries } from './series';

const ROWS_IN_STEP = 320;

interface Row {
  index: number;
  serial: string;
  reading: Reading;
}

const noSuchMeter = (serial: unknown) =>
  `No meter has the serial ${quoted(serial)}`;

function readRow(
  services: Services,
  given: unknown,
  index: number,
): Row | RowProblem | 'blank' {
  if (typeof given !== 'object' || given === null)
    return new RowProblem('A reading is {serial, at, cumulativeScm}');
  const { serial, at, cumulativeScm }: Record<string, unknown> = { ...given };
  if (typeof serial === 'number')
    return new RowProblem('Give the serial as text, to keep a leading zero');
  if (typeof serial !== 'string' || !looksLikeSerial(serial))
    return new RowProblem(`${noSuchMeter(serial)}; one has 11 or 13 digits`);
  if (cumulativeScm === null || cumulativeScm === '') return 'blank';
  const time = readTime(services, at);
  if (time instanceof RowProblem) return time;
  const litres = readRegister(cumulativeScm);
  if (litres instanceof RowProblem) return litres;
  return { index, serial, reading: unsignedReading(time, litres) };
}

async function keepFutureReadings(
  tx: Queryable,
  early: { deviceId: string; reading: Reading }[],
): Promise<number> {
  if (early.length === 0) return 0;
  const { rowCount } = await tx.execute(sql`
    insert into future_readings (device_id, at, rank, litres)
    select device_id, ${instantOf('at')}, rank, litres from ${givenRows(early, {
      device_id: ['uuid', row => row.deviceId],
      at: ['bigint', row => row.reading.at],
      rank: ['bigint', row => row.reading.rank],
      litres: ['bigint', row => row.reading.litres],
    })} on conflict do nothing`);
  return rowCount ?? 0;
}

async function storeRows(services: Services, tx: Queryable, rows: Row[]) {
  const now = services.clock.now();
  const bySerial = groupBy(rows, row => row.serial);
  const locked = await lockDevices(tx, [...bySerial.keys()]);
  const arrivals = new Map<LockedDevice, Reading[]>();
  const early = [];
  for (const device of locked.values()) {
    const due: Reading[] = [];
    for (const { reading } of bySerial.get(device.serial) ?? []) {
      if (isFuture(reading.at, now))
        early.push({ deviceId: device.id, reading });
      else due.push(reading);
    }
    arrivals.set(device, due);
  }
  const { stored, setAside } = await addToSeries(services, tx, arrivals);
  await saveDevices(services, tx, locked);
  const oldest = await archivedUntil(
    tx,
    now,
    rows.map(row => row.reading),
  );
  const refused = rows
    .filter(({ serial, reading }) => !locked.has(serial) || reading.at < oldest)
    .map(({ index, serial }) => ({
      index,
      message: locked.has(serial)
        ? `Readings before ${new Date(oldest).toISOString()} are archived, and no more are taken`
        : noSuchMeter(serial),
    }));
  return {
    stored,
    setAside: setAside + (await keepFutureReadings(tx, early)),
    refused,
  };
}

/** A meter's rows stay together, so that steps never wait on each other. */
function stepsOf(rows: Row[]): Row[][] {
  const steps: Row[][] = [];
  for (const own of groupBy(rows, row => row.serial).values()) {
    const last = steps.at(-1);
    if (last && last.length < ROWS_IN_STEP) last.push(...own);
    else steps.push(own);
  }
  return steps;
}

/** Takes a batch of the supplier's own readings. Safe to repeat, as it must be if it fails part way. */
export async function takeReadings(
  services: Services,
  given: unknown[],
): Promise<ReadingsResult> {
  const counts = { stored: 0, setAside: 0, blank: 0 };
  const rejected: ReadingsResult['rejected'] = [];
  const rows: Row[] = [];
  const read = await mapYielding(given, (item, index) =>
    readRow(services, item, index),
  );
  read.forEach((row, index) => {
    if (row === 'blank') counts.blank++;
    else if (row instanceof RowProblem)
      rejected.push({ index, message: row.message });
    else rows.push(row);
  });

  const results = await services.bulkWork.steps(stepsOf(rows), some =>
    services.db.transaction(tx => storeRows(services, tx, some)),
  );
  for (const { stored, setAside, refused } of results) {
    counts.stored += stored;
    counts.setAside += setAside;
    rejected.push(...refused);
  }
  const { stored, setAside, blank } = counts;
  return {
    ...counts,
    repeated: given.length - stored - setAside - blank - rejected.length,
    rejected: rejected.sort((a, b) => a.index - b.index),
  };
}
