import { isManagement } from '@smart-gas-meter/domain/meterFrames';
import { afterCommit, type Queryable } from '../adapters/database';
import { groupBy } from '../groupBy';
import { sendSettings, managementCommand } from '../meter-settings/delivery';
import { recordReceipts } from '../meter-settings/receipts';
import { refreshPrices } from '../meter-settings/refresh';
import { lockDevices, saveDevices } from '../readings/lockedDevices';
import { addToSeries } from '../readings/series';
import type { Services } from '../services';
import type { Channel } from '../tokens/judgement';
import { recordTokenOutcomes } from '../tokens/outcomes';
import { admit, fingerprintOf, type Arrival, type Hearing } from './admit';
import { formerRanksOf, rankOf } from './counters';
import { readNeighbours } from './neighbours';
import { haveChanged, readNotes, saveNotes } from './notes';
import { counterClashes } from './tables';

type Placed = (Pick<Hearing, 'device' | 'notes'> & { arrival: Arrival })[];

async function findNeighbours(tx: Queryable, placed: Placed) {
  const late = placed.filter(
    ({ device, arrival }) => arrival.report.counter <= device.reportCounter,
  );
  const found = await readNeighbours(
    tx,
    late.map(({ device, notes, arrival }) => ({
      deviceId: device.id,
      rank: rankOf(notes, arrival.report.counter),
    })),
  );
  late.forEach(({ arrival }, index) => (arrival.neighbours = found[index]));
}

/** Marks the reports that were stored before their meter's counter started again. */
async function findReplays(tx: Queryable, placed: Placed) {
  const places = placed.flatMap(({ device, notes, arrival }) =>
    formerRanksOf(notes, arrival.report.counter).map(rank => ({
      deviceId: device.id,
      rank,
      arrival,
    })),
  );
  const found = await readNeighbours(tx, places);
  places.forEach(({ arrival }, index) => {
    if (found[index]?.tag === fingerprintOf(arrival))
      arrival.result = 'BeforeRestart';
  });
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

/** Notes what the meters have signed for, and sends settings to those that are listening and may lack them. */
async function keepSettings(
  services: Services,
  tx: Queryable,
  hearings: Hearing[],
) {
  const placements = hearings.map(
    ({ device: { id, openedAt, supplyId, stays } }) => ({
      id,
      openedAt,
      supplyId,
      terms: stays.find(stay => stay.supplyId === supplyId)?.terms ?? null,
    }),
  );
  const awaited = new Set(await refreshPrices(services, tx, placements));
  await recordReceipts(
    tx,
    hearings.flatMap(({ receipts }) => receipts),
  );
  const due = hearings.filter(
    ({ device, invitesManagement }) =>
      invitesManagement && awaited.has(device.id),
  );
  await sendSettings(
    services,
    tx,
    due.map(({ device }) => device.id),
  );
}

/** One entry at a time: each answer prompts the next request, and any later report takes up a broken run. */
function askForLog(
  { meterNetwork }: Services,
  tx: Queryable,
  { device, notes: { logAfter } }: Hearing,
) {
  if (logAfter === null) return;
  afterCommit(tx, () =>
    meterNetwork.sendManagement(device.serial, managementCommand({ logAfter })),
  );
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
  const devices = [...locked.values()];
  const storedNotes = await readNotes(
    tx,
    devices.map(({ id }) => id),
  );
  const hearings = devices.map((device): Hearing => ({
    device,
    notes: storedNotes(device.id),
    arrivals: bySerial.get(device.serial) ?? [],
    readings: [],
    receipts: [],
    invitesManagement: false,
  }));
  const placed = hearings.flatMap(({ device, notes, arrivals }) =>
    arrivals.map(arrival => ({ device, notes, arrival })),
  );
  await findNeighbours(tx, placed);
  await findReplays(tx, placed);
  for (const hearing of hearings) admit(hearing, channel, now.getTime());

  // What goes out follows this order: settings, then credit, then the request for the log.
  await keepSettings(services, tx, hearings);
  await addToSeries(
    services,
    tx,
    new Map(hearings.map(({ device, readings }) => [device, readings])),
  );
  await saveDevices(services, tx, locked);
  await raiseAlarms(tx, now, placed);
  await recordTokenOutcomes(
    services,
    tx,
    placed
      .filter(({ arrival }) => arrival.result === 'Accepted')
      // Else each entry of a long log would have the waiting token sent again.
      .filter(({ arrival }) => !isManagement(arrival.command))
      .map(({ device, arrival: { command, report } }) => ({
        deviceId: device.id,
        serial: device.serial,
        channel,
        command,
        report,
      })),
  );
  const noted = hearings.filter(({ notes }) =>
    haveChanged(notes, storedNotes(notes.deviceId)),
  );
  await saveNotes(
    tx,
    noted.map(({ notes }) => notes),
  );
  if (channel !== 'network') return;
  const listening = hearings.filter(
    ({ invitesManagement }) => invitesManagement,
  );
  for (const hearing of new Set([...noted, ...listening]))
    askForLog(services, tx, hearing);
}
