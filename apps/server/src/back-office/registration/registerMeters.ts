import type { RegistrationResult } from '@smart-gas-meter/domain/wire/supplierData';
import { eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import { mapYielding } from '../../bulkWork';
import { devices } from '../../devices/tables';
import { readRow, RowProblem } from '../../http/supplierFields';
import { noteBalances } from '../../notices/changes';
import type { Services } from '../../services';
import {
  selectMeterRecords,
  type MeterRecords,
} from '../../supplies/meterRecords';
import { supplies } from '../../supplies/tables';
import { asRowProblem } from '../acts/act';
import { saveDetails } from '../acts/changeDetails';
import { noSuchPlan, planMeant, readPlanIds } from '../planChoice';
import { insertMeters } from './insertMeters';
import { newMeterRecords } from './meterRows';
import { registrationSchema, type Registration } from './registration';
import {
  lockKnownDevices,
  takeRegistryTurn,
  tally,
  wasReplaced,
  type Outcome,
} from './registry';
import { changesTo, deviceChanges, isEmpty, type Changes } from './reimport';
import { connectByRow, moveByRow, type RowAct } from './rowActs';

type Verdict = Outcome | { act: RowAct; row: Registration };

const customerKey = (of: { consumerNumber: string; mobile: string }) =>
  `${of.consumerNumber} ${of.mobile}`;

/** Each consumer number's open supply or, if its home is empty, the last; and when each customer left. */
async function readHomes(tx: Queryable, numbers: string[]) {
  const oldestFirst = await selectMeterRecords(tx)
    .where(inArray(supplies.consumerNumber, numbers))
    .orderBy(supplies.closedAt, supplies.openedAt);
  return {
    homes: new Map(oldestFirst.map(one => [one.supply.consumerNumber, one])),
    leftAt: new Map(
      oldestFirst.map(({ supply }) => [customerKey(supply), supply.closedAt]),
    ),
  };
}

async function register(
  services: Services,
  tx: Queryable,
  rows: (Registration | RowProblem)[],
): Promise<Verdict[]> {
  await takeRegistryTurn(tx);
  const planIds = await readPlanIds(tx);
  const every = (field: 'serial' | 'consumerNumber') =>
    rows.flatMap(row => (row instanceof RowProblem ? [] : row[field]));
  const known = await lockKnownDevices(tx, every('serial'));
  const { homes, leftAt } = await readHomes(tx, every('consumerNumber'));
  const taken = new Set<string>();
  const added: MeterRecords[] = [];
  const edits: [MeterRecords, Changes][] = [];

  function edit(meter: MeterRecords, row: Registration): Verdict {
    // An old file must not hand a newcomer's supply back to the leaver.
    if (leftAt.get(customerKey(row))) {
      return new RowProblem(
        `The customer with that mobile has left ${row.consumerNumber}; bring the row up to date, or move them back with "consumers move"`,
      );
    }
    const changes = changesTo(services, meter, row);
    if (changes instanceof RowProblem) return changes;
    if (changes !== 'move' && Object.values(changes).every(isEmpty))
      return 'unchanged';
    // Otherwise the two rows would undo each other at every run.
    if (taken.has(row.serial)) {
      return new RowProblem(
        `An earlier row gives meter ${row.serial} another name, mobile or key; keep only the right one`,
      );
    }
    if (changes === 'move') return { act: moveByRow, row };
    edits.push([meter, changes]);
    homes.set(row.consumerNumber, {
      ...meter,
      supply: { ...meter.supply, ...changes.supply },
      device: { ...meter.device, ...changes.device },
    });
    return 'updated';
  }

  function add(row: Registration): Verdict {
    if (!planIds.includes(row.planId))
      return new RowProblem(noSuchPlan(planIds, row.planId));
    const spare = known.get(row.serial)?.device;
    if (spare) {
      const changes = deviceChanges(services, spare, row);
      if (changes instanceof RowProblem) return changes;
      return isEmpty(changes)
        ? { act: connectByRow, row }
        : new RowProblem(`Meter ${row.serial} is in stock with other keys`);
    }
    const meter = newMeterRecords(services, row);
    const hangsAt = row.consumerNumber;
    known.set(row.serial, { device: meter.device, hangsAt, isInStock: false });
    homes.set(hangsAt, meter);
    added.push(meter);
    return 'registered';
  }

  function judge(row: Registration): Verdict {
    const { serial, consumerNumber } = row;
    const [place, home] = [known.get(serial), homes.get(consumerNumber)];
    if (home?.device.serial === serial) return edit(home, row);
    if (place?.hangsAt) {
      return new RowProblem(
        `Meter ${serial} belongs to consumer number ${place.hangsAt}; an import cannot change a pairing`,
      );
    }
    if (place && !place.isInStock) return wasReplaced(serial);
    if (!home) return add(row);
    return new RowProblem(
      `Consumer number ${consumerNumber} belongs to meter ${home.device.serial}; only a replacement changes that pairing`,
    );
  }

  const verdicts = await mapYielding(rows, row => {
    if (row instanceof RowProblem) return row;
    const verdict = judge({ ...row, planId: planMeant(planIds, row.planId) });
    if (!(verdict instanceof RowProblem)) taken.add(row.serial);
    return verdict;
  });
  await insertMeters(tx, added);
  await noteBalances(
    services,
    tx,
    added.map(({ supply, device: { balance } }) => ({
      supplyId: supply.id,
      before: balance,
      after: balance,
    })),
  );
  for (const [meter, { supply, device }] of edits) {
    if (!isEmpty(supply)) await saveDetails(tx, meter.supply, supply);
    if (!isEmpty(device))
      await tx
        .update(devices)
        .set(device)
        .where(eq(devices.id, meter.device.id));
  }
  return verdicts;
}

/** Adds meters, or brings their customers' details up to date. Safe to repeat. */
export async function registerMeters(
  services: Services,
  given: unknown[],
  by: string,
): Promise<RegistrationResult> {
  const schema = registrationSchema(services);
  const rows = await mapYielding(given, row => readRow(schema, row));
  const verdicts = await services.bulkWork.step(() =>
    services.db.transaction(tx => register(services, tx, rows)),
  );
  const outcomes: Outcome[] = [];
  for (const verdict of verdicts)
    outcomes.push(
      typeof verdict === 'object' && 'act' in verdict
        ? await verdict.act(services, verdict.row, by).catch(asRowProblem)
        : verdict,
    );
  return tally(outcomes);
}
