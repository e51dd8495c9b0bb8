import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { addMeter, testPlan } from '../testing/testMeters';
import { startTestServer } from '../testing/testServer';

/** Such as 100000. On a small table, PostgreSQL rightly prefers to read it all. */
const SUPPLIES = Number(process.env.DESK_SUPPLIES);
const MOST_ROWS_READ = 1_500;

/** One supply in 20 is on each of the desk's lists. */
const CITY = `
  create temp table home as select n, n % 20 as trouble, gen_random_uuid() as id,
    timestamptz '2026-12-01' + n * interval '1 second' as at from generate_series(1, ${SUPPLIES}) as n;
  insert into supplies (id, consumer_number, customer_name, mobile, opened_at, closed_at)
    select id, 5000000000 + n, 'Ravi ' || md5(n::text) || ' Kumar', '+91' || 9100000000 + n, at,
      case when trouble = 1 then at end from home;
  insert into devices (id, serial, sealed_decoder_key, sealed_receipt_key, last_tid, opened_at, opening_balance,
      opening_credit_total, balance, valve_open, tamper, credit_total, last_reading_at)
    select id, 70000000000 + n, '', '', 0, at, 0, 0, 0, true, trouble = 2, 0, at from home;
  insert into installations (supply_id, device_id, started_at, start_balance, start_credit_total)
    select id, id, at, 0, 0 from home;
  insert into plan_terms (supply_id, valid_from, plan_id) select id, at, '${testPlan.id}' from home;
  insert into users (id, phone, created_at) select id, '+91' || 9200000000 + n, at from home;
  insert into meter_links (user_id, supply_id, linked_at) select id, id, at from home;
  insert into payments (id, request_id, reference, gateway_ref, supply_id, guest, amount, currency,
      credit_total_before, status, attempted, created_at, expires_at, paid_at)
    select id, id, 'P' || 100000000 + n, id, id, true, 1, 'INR', 0, 'Success', true, at, at, at from home;
  insert into credit_tokens (payment_id, supply_id, device_id, paid_at, reference, amount, currency,
      credit_total_before, tid, token, credited, state, issued_at, delivered_at, send_at)
    select id, id, id, at, 'P' || 100000000 + n, 1, 'INR', 0, 1, repeat('7', 20), 1,
      case trouble when 3 then 'Issued' when 4 then 'Failed' else 'DeliveredRemote' end, at,
      case when trouble not in (3, 4) then at end, at from home;
  insert into ledger_entries (supply_id, device_id, at, amount, from_place, to_place, cause, cause_key, actor)
    select id, id, at, 1, 'Gateway', case trouble when 1 then 'Owed' else 'Waiting' end, 'Paid', id, 'key' from home;
  insert into ledger_totals (supply_id, device_id, waiting, delivered, owed)
    select id, id, 0, 0, (trouble = 1)::int from home;
  insert into complaints (id, user_id, request_id, supply_id, category, description, status, created_at, answer_by, resolved_at, entry_count)
    select id, id, id, id, (case trouble when 5 then 'Leak' else 'Billing' end), 'The invoice looks too high.',
      (case when trouble in (5, 6) then 'Open' else 'Closed' end), at, at, case when trouble not in (5, 6) then at end, 1 from home;
  insert into complaint_entries (complaint_id, position, kind, status, "by", at)
    select id, 1, 'Change', 'Open', 'Customer', at from home;
  insert into discrepancies (gateway_ref, kind, reference, gateway_status, amount, currency, noticed_at)
    select n, 'UnknownPayment', 'U' || 100000000 + n, 'succeeded', 1, 'INR', at from home where trouble = 7;
  insert into silent_devices select id, at from home where trouble = 8;
  insert into report_notes (device_id, clock_slow_by) select id, (trouble = 9)::int from home;
  insert into device_settings (device_id, number, prices, held_prices, differs_from, held_given)
    select id, 1, prices, prices, case trouble when 10 then at end, (trouble = 11)::int
    from home, (select '[{"validFrom": "2026-01-01", "rate": 1, "fixedMonthly": 1}]'::jsonb) as plan (prices);
  insert into counter_clashes (device_id, counter, at, message) select id, 1, at, '' from home where trouble = 12;
  insert into actions (at, actor, what, call, subject, details) select at, trouble, 'Moved', 'POST', 5000000000 + n, '{}' from home;
  insert into action_outcomes (action_id, status) select id, 200 from actions on conflict do nothing;
  analyze`;

const rowsReadBy = node =>
  (node['Relation Name']
    ? (node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0)) *
      node['Actual Loops']
    : 0) + (node.Plans ?? []).reduce((sum, one) => sum + rowsReadBy(one), 0);

describe.runIf(SUPPLIES)('among many supplies', () => {
  let server;
  let supplyId;
  beforeAll(async () => {
    server = await startTestServer();
    await addMeter(server);
    await server.db.$client.query(CITY);
    const found = await server.backOffice(
      'GET',
      '/backoffice/consumers?q=5000000120',
    );
    supplyId = found.body.items[0].meterId;
  }, 600_000);
  afterAll(() => server.close());

  test.each([
    'consumers?q=5000000123',
    'consumers?q=091000 00123',
    'consumers?q=9200000123',
    'consumers?q=70000000123',
    'consumers?q=P100000123',
    'consumers?q=C-100123',
    'consumers?q=kumar',
    'consumers?q=ravi kumar',
    'supplies/*',
    'supplies/*/payments',
    'supplies/*/ledger',
    'payments/P100000123',
    'links/5000000123',
    'complaints',
    'complaints?category=Leak',
    'complaints?status=Closed',
    'undelivered-credit?state=Failed',
    'undelivered-credit?state=Issued&waitingHours=24',
    'discrepancies',
    'owed',
    'tampered-meters',
    'silent-meters',
    'late-prices',
    'clock-drifts',
    'unknown-settings',
    'alarms',
    'actions',
    'actions?by=7',
    'actions?subject=5000000123',
  ])('%s reads only about a page of rows', async path => {
    const pool = server.db.$client;
    const spy = vi.spyOn(pool, 'query');
    const { status, body } = await server.backOffice(
      'GET',
      `/backoffice/${path.replace('*', supplyId)}`,
    );
    const queries = [...spy.mock.calls];
    spy.mockRestore();
    expect(status).toBe(200);
    expect(body.items).not.toEqual([]);
    expect(queries).not.toEqual([]);

    let rowsRead = 0;
    for (const [{ text }, values] of queries) {
      const { rows } = await pool.query(
        `explain (analyze, format json) ${text}`,
        values,
      );
      rowsRead += rowsReadBy(rows[0]['QUERY PLAN'][0].Plan);
    }
    expect(rowsRead).toBeLessThan(MOST_ROWS_READ);
  });
});
