import type { RegistrationResult } from '@smart-gas-meter/domain/wire/supplierData';
import { eq, inArray, or, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { plans } from '../plans/tables';
import type { Services } from '../services';
import { insertMeters } from './insertMeters';
import { changesTo, newMeterRow, type MeterRow } from './meterRows';
import { registrationSchema, type Registration } from './registration';
import { quoted, RowProblem } from './supplierFields';
import { meters } from './tables';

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

const lockKnownMeters = (tx: Queryable, given: Registration[]) =>
  tx
    .select()
    .from(meters)
    .where(
      or(
        inArray(
          meters.serial,
          given.map(row => row.serial),
        ),
        inArray(
          meters.consumerNumber,
          given.map(row => row.consumerNumber),
        ),
      ),
    )
    .orderBy(meters.id)
    .for('no key update');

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
  const known = await lockKnownMeters(
    tx,
    rows.flatMap(row => (row instanceof RowProblem ? [] : row)),
  );
  const bySerial = new Map(known.map(meter => [meter.serial, meter]));
  const byConsumer = new Map(known.map(row => [row.consumerNumber, row]));
  const taken = new Set<string>();
  const added: MeterRow[] = [];
  const edits: { id: string; changes: Partial<MeterRow> }[] = [];

  function edit(meter: MeterRow, given: Registration): Outcome {
    const changes = changesTo(services, meter, given);
    if (changes instanceof RowProblem) return changes;
    if (Object.keys(changes).length === 0) return 'unchanged';
    // Otherwise the two rows would undo each other at every run.
    if (taken.has(meter.serial)) {
      return new RowProblem(
        `An earlier row gives meter ${meter.serial} another name, mobile or key; keep only the right one`,
      );
    }
    Object.assign(meter, changes);
    edits.push({ id: meter.id, changes });
    return 'updated';
  }

  function add(given: Registration): Outcome {
    const holder = byConsumer.get(given.consumerNumber);
    if (holder) {
      return new RowProblem(
        `Consumer number ${given.consumerNumber} belongs to meter ${holder.serial}; a pairing cannot be changed`,
      );
    }
    if (!planIds.includes(given.planId)) {
      const choice = planIds.slice(0, MOST_PLANS_NAMED).join(', ');
      return new RowProblem(
        `There is no plan ${quoted(given.planId)}; ${choice ? `give one such as ${choice}, or make it` : 'make it first'}`,
      );
    }
    const meter = newMeterRow(services, given);
    bySerial.set(meter.serial, meter);
    byConsumer.set(meter.consumerNumber, meter);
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
  for (const { id, changes } of edits)
    await tx.update(meters).set(changes).where(eq(meters.id, id));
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
