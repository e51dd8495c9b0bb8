import {
  MONEY_PER_WHOLE,
  moneyText,
  type Money,
} from '@smart-gas-meter/domain/money';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../adapters/database';
import { isUnexplained } from '../payments/discrepancies';
import { lifetimeTotal } from '../tokens/evidence';

/** Enough to show the trouble, without a broken database making a reply of its own size. */
export const MOST_FAULTS_LISTED = 1_000;

/** Each fault comes with two figures: what was found, and what it should agree with. */
const WORDING = {
  NotOneToken: (found: number) => `It is paid and has ${found} tokens.`,
  TokenWithoutPayment: () => 'It has a token and is not paid.',
  WrongCredit: (found: Money, expected: Money) =>
    `Its token credits ${moneyText(found)} for ${moneyText(expected)} paid.`,
  RefundedButDelivered: () => 'It was refunded and its credit is on the meter.',
  MoreCreditThanIssued: (found: Money, expected: Money) =>
    `The meter has taken ${moneyText(found)}, and ${moneyText(expected)} was issued.`,
  LessCreditThanDelivered: (found: Money, expected: Money) =>
    `The meter has taken ${moneyText(found)}, and ${moneyText(expected)} is marked delivered.`,
  WrongRunningTotal: (found: Money, expected: Money) =>
    `The meter's account shows ${moneyText(found)} issued, and its tokens sum to ${moneyText(expected)}.`,
  Discrepancy: (found: Money) =>
    `The gateway holds or has returned ${moneyText(found)} that our records do not explain.`,
};

export const faultSchema = z.object({
  kind: z.string().meta({ enum: Object.keys(WORDING) }),
  /** The payment's, or for one that we do not know the gateway's. */
  reference: z.string().nullable(),
  serial: z.string().nullable(),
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
  select kind, reference, meter_id, found, expected
  from payments
  left join (
    select payment_id, count(*) as tokens, max(credited) as credited, count(delivered_at) as delivered
    from credit_tokens group by payment_id
  ) as issued on issued.payment_id = payments.id
  left join refunds on refunds.payment_id = payments.id and refunds.state <> 'Failed'
  cross join lateral (select case
    when status not in ('Success', 'Refunded') then case when tokens > 0 then 'TokenWithoutPayment' end
    when tokens is distinct from 1 then 'NotOneToken'
    when credited - amount not between 0 and ${MONEY_PER_WHOLE} then 'WrongCredit'
    when delivered > 0 and refunds.payment_id is not null then 'RefundedButDelivered'
  end as kind) as judged
  cross join lateral (select
    case when tokens = 1 then credited else coalesce(tokens, 0) end as found,
    amount as expected) as figures
  where kind is not null`;

const meterFaults = sql`
  select kind, null, meters.id, found, expected
  from meters
  left join credit_accounts on credit_accounts.meter_id = meters.id
  left join (
    select credit_tokens.meter_id,
      sum(credited) filter (where status <> 'Refunded') as issued,
      sum(credited) filter (where delivered_at is not null) as delivered
    from credit_tokens join payments on payments.id = payment_id
    group by credit_tokens.meter_id
  ) as tokens on tokens.meter_id = meters.id
  cross join lateral (select
    ${lifetimeTotal} - opening_credit_total - coalesce(unrecorded, 0) as taken,
    coalesce(tokens.issued, 0)::bigint as issued,
    coalesce(tokens.delivered, 0)::bigint as delivered,
    coalesce(credit_accounts.issued, 0) as running) as totals
  cross join lateral (values
    ('MoreCreditThanIssued', taken, totals.issued, taken > totals.issued),
    ('LessCreditThanDelivered', taken, totals.delivered, taken < totals.delivered),
    ('WrongRunningTotal', running, totals.issued, running <> totals.issued)
  ) as rule (kind, found, expected, broken)
  where broken`;

const gatewayFaults = sql`
  select 'Discrepancy', coalesce(payments.reference, gateway_ref), meter_id, discrepancies.amount, 0
  from discrepancies left join payments using (gateway_ref)
  where ${isUnexplained}`;

/**
 * Checks that every payment, token and meter agrees. One statement sees one
 * moment, so payments that settle meanwhile raise no false alarm.
 */
export async function findFaults(db: Queryable): Promise<Fault[]> {
  const { rows } = await db.execute<FaultRow>(sql`
    with fault as materialized (
      ${paymentFaults} union all ${meterFaults} union all ${gatewayFaults}
    )
    select kind, reference, found, expected,
      (select serial from meters where id = fault.meter_id)
    from fault order by kind, reference, meter_id limit ${MOST_FAULTS_LISTED}`);
  return rows.map(({ kind, reference, serial, found, expected }) => ({
    kind,
    reference,
    serial,
    message: WORDING[kind](found, expected),
  }));
}
