import type { RegistrationResult } from '@smart-gas-meter/domain/wire/supplierData';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import { plans } from '../../plans/tables';
import { noteBalances } from '../../notices/changes';
import type { Services } from '../../services';
import { insertMeters } from './insertMeters';
import { changesTo, isEmpty, newMeterRecords, type Changes } from './meterRows';
import { registrationSchema, type Registration } from './registration';
import { quoted, RowProblem } from '../../http/supplierFields';
import { devices } from '../../devices/tables';
import {
  selectMeterRecords,
  type MeterRecords,
} from '../../supplies/meterRecords';
import { installations, supplies } from '../../supplies/tables';

type Outcome = 'registered' | 'updated' | 'unchanged' | RowProblem;

const MOST_PLANS_NAMED = 10;

/** A plan's code may be in another case, unless two plans differ only by that. */
function planMeant(planIds: string[], given: string) {
  const [only, other] = planIds.filter(
    id => id.toLowerCase() === given.toLowerCase(),
  );
  return only && !other ? only : given;
}

function readRows(services: Services, rows: unknown[]) {
  const schema = registrationSchema(services);
  return rows.map(row => {
    const { data, error } = schema.safeParse(row);
    if (data) return data;
    const problems = error.issues.map(({ path, message }) =>
      [...path, message].join(' '),
    );
    return new RowProblem(problems.join('; ').slice(0, 500));
  });
}

/** The meters that have these serials, locked, and those that have these consumer numbers. */
async function readKnownMeters(tx: Queryable, given: Registration[]) {
  const serials = given.map(row => row.serial);
  const numbers = given.map(row => row.consumerNumber);
  const withSerial = await selectMeterRecords(tx)
    .where(and(inArray(devices.serial, serials), isNull(installations.endedAt)))
    .orderBy(devices.id)
    .for('no key update', { of: devices });
  const withNumber = await selectMeterRecords(tx).where(
    and(inArray(supplies.consumerNumber, numbers), isNull(supplies.closedAt)),
  );
  return {
    bySerial: new Map(withSerial.map(meter => [meter.device.serial, meter])),
    byConsumer: new Map(
      withNumber.map(meter => [meter.supply.consumerNumber, meter]),
    ),
  };
}

async function saveChanges(
  tx: Queryable,
  meter: MeterRecords,
  { supply, device }: Changes,
) {
  if (!isEmpty(supply))
    await tx
      .update(supplies)
      .set(supply)
      .where(eq(supplies.id, meter.supply.id));
  if (!isEmpty(device))
    await tx.update(devices).set(device).where(eq(devices.id, meter.device.id));
}

async function register(
  services: Services,
  tx: Queryable,
  rows: (Registration | RowProblem)[],
): Promise<Outcome[]> {
  // Imports take turns, so that two cannot give one consumer number to two meters.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('registry'))`);
  const planIds = (await tx.select({ id: plans.id }).from(plans)).map(
    plan => plan.id,
  );
  const { bySerial, byConsumer } = await readKnownMeters(
    tx,
    rows.flatMap(row => (row instanceof RowProblem ? [] : row)),
  );
  const taken = new Set<string>();
  const added: MeterRecords[] = [];
  const edits: [MeterRecords, Changes][] = [];

  function edit(meter: MeterRecords, given: Registration): Outcome {
    const changes = changesTo(services, meter, given);
    if (changes instanceof RowProblem) return changes;
    if (isEmpty(changes.supply) && isEmpty(changes.device)) return 'unchanged';
    // Otherwise the two rows would undo each other at every run.
    if (taken.has(given.serial)) {
      return new RowProblem(
        `An earlier row gives meter ${given.serial} another name, mobile or key; keep only the right one`,
      );
    }
    Object.assign(meter.supply, changes.supply);
    Object.assign(meter.device, changes.device);
    edits.push([meter, changes]);
    return 'updated';
  }

  function add(given: Registration): Outcome {
    const holder = byConsumer.get(given.consumerNumber);
    if (holder) {
      return new RowProblem(
        `Consumer number ${given.consumerNumber} belongs to meter ${holder.device.serial}; a pairing cannot be changed`,
      );
    }
    if (!planIds.includes(given.planId)) {
      const choice = planIds.slice(0, MOST_PLANS_NAMED).join(', ');
      return new RowProblem(
        `There is no plan ${quoted(given.planId)}; ${choice ? `give one such as ${choice}, or make it` : 'make it first'}`,
      );
    }
    const meter = newMeterRecords(services, given);
    bySerial.set(given.serial, meter);
    byConsumer.set(given.consumerNumber, meter);
    added.push(meter);
    return 'registered';
  }

  const outcomes = rows.map(row => {
    if (row instanceof RowProblem) return row;
    const given = { ...row, planId: planMeant(planIds, row.planId) };
    const meter = bySerial.get(given.serial);
    const outcome = meter ? edit(meter, given) : add(given);
    if (!(outcome instanceof RowProblem)) taken.add(given.serial);
    return outcome;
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
  for (const [meter, changes] of edits) await saveChanges(tx, meter, changes);
  return outcomes;
}

/** Adds meters, or brings their customers' details up to date. Safe to repeat. */
export async function registerMeters(
  services: Services,
  given: unknown[],
): Promise<RegistrationResult> {
  const rows = readRows(services, given);
  const outcomes = await services.db.transaction(tx =>
    register(services, tx, rows),
  );
  const result: RegistrationResult = {
    registered: 0,
    updated: 0,
    unchanged: 0,
    rejected: [],
  };
  outcomes.forEach((outcome, index) => {
    if (outcome instanceof RowProblem)
      result.rejected.push({ index, message: outcome.message });
    else result[outcome]++;
  });
  return result;
}
