import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';

let server;
let meter;
let payment;
beforeEach(async () => {
  server = await startPaymentServer();
  meter = await addMeter(server);
  payment = await server.pay(meter);
});
afterEach(() => server.close());

const run = text => server.db.execute(sql.raw(text));

test('payments in every honest state pass', async () => {
  await server.enter(meter, payment.creditToken.token);
  const keyedIn = await server.pay(meter);
  meter.device.keyIn(keyedIn.creditToken.token, server.clock.now());
  await server.enter(meter, null);
  await server.pay(meter, { amount: 10_000 });
  await server.cancel(await server.startPayment(meter));
  await server.gatewaySays(await server.startPayment(meter), 'Failed');
  await server.startPayment(meter);
  await addMeter(server);

  const { body } = await server.backOffice('GET', '/backoffice/audit');

  expect(body).toEqual({ faults: [] });
});

const markToken = `update credit_tokens set state = 'DeliveredBle', delivered_at = issued_at`;
const markDelivered = `${markToken};
  insert into ledger_entries (supply_id, device_id, at, amount, from_place, to_place, cause, cause_key, actor)
  select supply_id, device_id, at, amount, 'Waiting', 'Meter', 'Delivered', 'forged', 'meter' from ledger_entries;
  update ledger_totals set delivered = waiting, waiting = 0`;
const unguardLedger = `alter table ledger_entries disable trigger user`;

test.each([
  [
    'NotOneToken',
    'has 0 tokens',
    `${unguardLedger}; truncate credit_tokens, ledger_entries, ledger_totals`,
  ],
  [
    'TokenWithoutPayment',
    'is not paid',
    `alter table credit_tokens drop constraint credit_tokens_only_for_paid;
     update payments set status = 'Failed', paid_at = null`,
  ],
  [
    'WrongCredit',
    '500.02624 for 600.00 paid',
    `update payments set amount = 60000000`,
  ],
  [
    'MoreCreditThanIssued',
    'taken 500.02625',
    `update devices set credit_total = 50002625`,
  ],
  ['LessCreditThanDelivered', 'taken 0.00, and 500.02624', markDelivered],
  ['WrongRunningTotal', 'shows 0.00 issued', `delete from ledger_totals`],
  ['WrongWaitingCredit', '500.02624 waiting', markToken],
  [
    'WrongEntry',
    '500.02624 paid in',
    `${unguardLedger}; update ledger_entries set rounding = 0`,
  ],
  [
    'RefundedButDelivered',
    'was refunded',
    `${markDelivered}; update devices set credit_total = 50002624;
     insert into refunds (payment_id, attempt, state, actor, note, started_at)
     select id, 1, 'Started', 'key', 'why', paid_at from payments`,
  ],
])('%s is found, and names the meter', async (kind, message, damage) => {
  await run(damage);
  expect(await server.faults()).toMatchObject([
    { kind, serial: meter.serial, message: expect.stringContaining(message) },
  ]);
});

const COPIED = `supply_id, device_id, paid_at, reference, amount, currency,
  credit_total_before, token, credited, state, issued_at, send_at`;
const copyToken = (paymentId, tid) => `
  insert into credit_tokens (payment_id, tid, ${COPIED})
  select ${paymentId}, ${tid}, ${COPIED} from credit_tokens`;

test('the schema refuses a second token, a token for an unpaid payment, and an undone success', async () => {
  const unpaid = await server.startPayment(meter);
  const refusals = {
    credit_tokens_one_for_each_payment: copyToken('payment_id', 'tid'),
    credit_tokens_only_for_paid: copyToken(`'${unpaid.id}'`, 'tid + 1'),
    payments_paid_stays_paid: `update payments set status = 'Cancelled'`,
  };
  for (const [constraint, statement] of Object.entries(refusals))
    await expect(run(statement)).rejects.toMatchObject({
      cause: { constraint },
    });
});
