import { sql } from 'drizzle-orm';
import pg from 'pg';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startPaymentModel } from '../testing/paymentModel';

const SEED = 20_270_106;

let model;
beforeEach(async () => {
  model = await startPaymentModel();
});
afterEach(async () => {
  vi.restoreAllMocks();
  await model.close();
});

/** Strikes "only if still unpaid" from the statement that records a success. */
function removeGuardFromCode() {
  const { query } = pg.Client.prototype;
  vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (
    statement,
    ...rest
  ) {
    if (statement.name === 'record_success')
      statement.text = statement.text.replace('paid_at is null', 'true');
    return query.call(this, statement, ...rest);
  });
}

test(
  '2,000 payments, paid, cancelled, repeated, announced and swept in random orders, agree with the gateway',
  { timeout: 300_000 },
  async () => {
    const { wrongs, faults, endings } = await model.run({
      seed: SEED,
      payments: 2_000,
    });

    expect({ wrongs, faults }).toEqual({ wrongs: [], faults: [] });
    expect(model.logLines).toEqual([]);
    for (const status of ['Success', 'Failed', 'Cancelled'])
      expect(
        endings.filter(ending => ending === status).length,
      ).toBeGreaterThan(200);
  },
);

test('with the guard struck from the code, the schema alone still refuses a second token', async () => {
  removeGuardFromCode();
  const { wrongs, faults } = await model.run({ seed: SEED, payments: 100 });
  expect(wrongs).toContain('a webhook was refused');
  expect(wrongs).not.toContain('Paid has 2 tokens');
  expect(faults).toEqual([]);
});

test('with the one-token rule struck from code and schema, both the model and the audit fail', async () => {
  removeGuardFromCode();
  await model.db.execute(sql`
    drop index credit_tokens_one_for_each_payment;
    alter table credit_tokens drop constraint credit_tokens_only_for_paid;
    alter table ledger_entries drop constraint ledger_entries_one_for_a_cause`);

  const { wrongs, faults } = await model.run({ seed: SEED, payments: 100 });

  expect(wrongs).toContain('Paid has 2 tokens');
  expect(faults).toContain('NotOneToken');
});
