import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { faultRun } from './faultRun';
import { startSupplier } from './supplier';

const SHORT = { topUps: 168, meters: 20, faults: 7 };
const FULL = { topUps: 2_000, meters: 200, faults: 50 };
/** FAULT_SEEDS=1,2,3,4,5 asks for the full run on each. */
const seeds = process.env.FAULT_SEEDS?.split(',').map(Number);

async function freshSupplier() {
  const supplier = await startSupplier();
  onTestFinished(supplier.close);
  return supplier;
}

async function alterDatabase({ postgres }, statements) {
  const client = new pg.Client(postgres.url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

test.each(seeds ?? [1])(
  'seed %i: through every fault, nothing is lost and nothing doubled',
  async seed => {
    const supplier = await freshSupplier();
    const size = seeds ? FULL : SHORT;
    const books = await faultRun(supplier, { seed, ...size });
    console.log(JSON.stringify({ seed, ...size, ...books }));
    expect(books).toMatchObject({
      lost: 0,
      doubled: 0,
      paid: books.payers,
      undelivered: [],
      auditFaults: [],
    });
    expect(books.paid).toBeGreaterThan(size.topUps / 2);
  },
  30 * MINUTE_MS,
);

test.runIf(seeds)(
  'the run finds money lost once the server stops asking the gateway',
  async () => {
    const supplier = await freshSupplier();
    await alterDatabase(
      supplier,
      `create function never_ask() returns trigger language plpgsql as
         $$ begin new.ask_at := new.ask_at + interval '10 years'; return new; end $$;
       create trigger never_ask before insert or update on payments for each row execute function never_ask()`,
    );
    const books = await faultRun(supplier, {
      seed: 1,
      topUps: 40,
      meters: 10,
      faults: 1,
    });
    expect(books.lost).toBeGreaterThan(0);
  },
  5 * MINUTE_MS,
);
