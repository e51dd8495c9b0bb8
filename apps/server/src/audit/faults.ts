import {
  MONEY_PER_WHOLE,
  moneyText,
  type Money,
} from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../adapters/database';
import { isUnexplained } from '../payments/discrepancies';
import { FILE_KINDS } from '../payments/tables';
import { lifetimeTotal, pendingAdjustment } from '../devices/condition';
import { sumDelivered, sumWaiting } from '../ledger/totals';
import { invoiceNumberText } from '../statements/amounts';
import { describeUnexplained, statementFaults } from '../statements/findings';
import { hasUnknownSettings } from '../meter-settings/tables';
import { hasNoSuccessor } from '../tokens/tables';

/** Enough to show the trouble, without a broken database making a reply of its own size. */
export const MOST_FAULTS_LISTED = 1_000;

/** Each fault comes with two figures: what was found, and what it should agree with. */
const WORDING = {
  NotOneToken: (found: number) => `It is paid and has ${found} tokens.`,
  TokenWithoutPayment: () => 'It has a token and is not paid.',
  WrongCredit: (found: Money, expected: Money) =>
    `Its token credits ${moneyText(found)} for ${moneyText(expected)} paid.`,
  RefundedButDelivered: () => 'It was refunded and its credit is on the meter.',
  WrongEntry: (found: Money, expected: Money) =>
    `The ledger shows ${moneyText(found)} paid in, and the payment is for ${moneyText(expected)}.`,
  WrongWaitingCredit: (found: Money, expected: Money) =>
    `The ledger shows ${moneyText(found)} waiting, and the waiting tokens sum to ${moneyText(expected)}.`,
  MoreCreditThanIssued: (found: Money, expected: Money) =>
    `The meter has taken ${moneyText(found)}, and ${moneyText(expected)} was issued.`,
  LessCreditThanDelivered: (found: Money, expected: Money) =>
    `The meter has taken ${moneyText(found)}, and ${moneyText(expected)} is marked delivered.`,
  WrongRunningTotal: (found: Money, expected: Money) =>
    `The ledger's running total shows ${moneyText(found)} issued, and its entries sum to ${moneyText(expected)}.`,
  UnknownSettings: () =>
    'The meter holds prices or adjustments that a restore lost. See meters accept-settings.',
  ResetNotTaken: () =>
    "The meter's firmware knows only tokens, so it still has an earlier balance. Replace it.",
  LostCredit: (found: Money) =>
    `A restore has forgotten ${moneyText(found)} of cash or goodwill. Check it, then credit it.`,
  Discrepancy: (found: Money) =>
    `The gateway holds or has returned ${moneyText(found)} that our records do not explain.`,
  UnexplainedOnStatement: describeUnexplained,
};

export const faultSchema = z.object({
  kind: z.string().meta({ enum: Object.keys(WORDING) }),
  /** The payment's, or for one that we do not know the gateway's. */
  reference: z.string().nullable(),
  serial: z.string().nullable(),
  invoice: z.string().optional(),
  message: z.string(),
});
export type Fault = z.output<typeof faultSchema>;

type FaultRow = Omit<Fault, 'kind' | 'message'> & {
  kind: keyof typeof WORDING;
  found: number;
  expected: number;
};

/** It counts the tokens themselves, and so does not rest on the constraints that it checks. */
const paymentFaults = sql`
  select kind, payments.reference, supply_id, issued.device_id, found, payments.amount as expected
  from payments
  left join (
    select payment_id, count(*) as tokens, max(credited) as credited, count(delivered_at) as delivered,
      (array_agg(device_id))[1] as device_id
    from credit_tokens where ${hasNoSuccessor} group by payment_id
  ) as issued on issued.payment_id = payments.id
  left join refunds on refunds.payment_id = payments.id and refunds.state <> 'Failed'
  left join (select cause_key, amount - rounding as paid_in, to_place from ledger_entries) as entry
    on cause_key = 'paid:' || payments.reference
  cross join lateral (select case
    when status not in ('Success', 'Refunded') then case when tokens > 0 then 'TokenWithoutPayment' end
    when coalesce(tokens, 0) <> (to_place is distinct from 'Owed')::int then 'NotOneToken'
    when credited - amount not between 0 and ${MONEY_PER_WHOLE} then 'WrongCredit'
    when paid_in is distinct from amount then 'WrongEntry'
    when delivered > 0 and refunds.payment_id is not null then 'RefundedButDelivered'
  end as kind) as judged
  cross join lateral (select coalesce(case kind
    when 'WrongCredit' then credited when 'WrongEntry' then paid_in else tokens end, 0) as found) as figures
  where kind is not null`;

/** What the entries come to for each supply on each device, summed afresh. */
const entrySums = sql`
  select device_id, supply_id, ${sumWaiting} as waiting, ${sumDelivered} as delivered
  from ledger_entries group by device_id, supply_id`;

const ledgerFaults = sql`
  select kind, null, supply_id, device_id, coalesce(found, 0), coalesce(expected, 0)
  from summed
  full join ledger_totals as running using (device_id, supply_id)
  full join (
    select device_id, supply_id, sum(credited)::bigint as waiting from credit_tokens
    where delivered_at is null and withdrawn_to is null group by device_id, supply_id
  ) as tokens using (device_id, supply_id)
  cross join lateral (values
    ('WrongWaitingCredit', summed.waiting, tokens.waiting,
      coalesce(summed.waiting, 0) <> coalesce(tokens.waiting, 0)),
    ('WrongRunningTotal', running.waiting + running.delivered, summed.waiting + summed.delivered,
      (running.waiting, running.delivered) is distinct from (summed.waiting, summed.delivered))
  ) as rule (kind, found, expected, broken)
  where broken`;

const deviceFaults = sql`
  select kind, null, null, devices.id, taken, expected
  from devices
  left join (
    select device_id, sum(waiting + delivered) as issued, sum(delivered) as delivered
    from summed group by device_id
  ) as ledger on ledger.device_id = devices.id
  cross join lateral (select
    ${lifetimeTotal} - opening_credit_total as taken,
    coalesce(ledger.issued, 0)::bigint as issued,
    coalesce(ledger.delivered, 0)::bigint as delivered) as totals
  cross join lateral (values
    ('MoreCreditThanIssued', totals.issued, taken > totals.issued),
    ('LessCreditThanDelivered', totals.delivered, taken < totals.delivered)
  ) as rule (kind, expected, broken)
  where broken`;

const settingsFaults = sql`
  select 'UnknownSettings', null, null, device_id, 0, 0
  from device_settings where ${hasUnknownSettings}
  union all
  select 'ResetNotTaken', null, supply_id, device_id, 0, 0
  from report_notes join installations using (device_id) join devices on devices.id = device_id
  where knows_only_tokens and ended_at is null and started_at > opened_at
    and ${pendingAdjustment} <> 0`;

const gatewayFaults = sql`
  select case kind when 'LostCredit' then kind else 'Discrepancy' end,
    case when kind in ${FILE_KINDS} then discrepancies.reference
      else coalesce(payments.reference, gateway_ref) end, supply_id,
    (select id from devices where serial = discrepancies.serial), discrepancies.amount, 0
  from discrepancies left join payments using (gateway_ref)
  where ${isUnexplained}`;

/**
 * Checks that the ledger and every payment, token and meter agree. One statement sees one
 * moment, so payments that settle meanwhile raise no false alarm.
 */
export async function findFaults(db: Queryable): Promise<Fault[]> {
  const { rows } = await db.execute<FaultRow>(sql`
    with summed as (${entrySums}), fault as materialized (
      ${paymentFaults} union all ${ledgerFaults}
      union all ${deviceFaults} union all ${gatewayFaults}
      union all ${statementFaults}
      union all ${settingsFaults}
    )
    select kind, reference, found, expected,
      coalesce((select serial from devices where id = fault.device_id),
        (select serial from meters where id = fault.supply_id)) as serial
    from fault order by kind, reference, device_id limit ${MOST_FAULTS_LISTED}`);
  return rows.map(({ kind, reference, serial, found, expected }) => ({
    kind,
    reference,
    serial,
    ...(kind === 'UnexplainedOnStatement' && {
      invoice: invoiceNumberText(expected),
    }),
    message: WORDING[kind](found, expected),
  }));
}
