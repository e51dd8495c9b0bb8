import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { Services } from '../services';
import { deliverOldest, isIssued } from './delivery';
import { creditTokens } from './tables';
import { waitingCredit } from '../ledger/totals';

const RESENDS_AT_ONCE = 1_000;
const TEXTS_AT_ONCE = 10;
const TEXT_RETRY_MS = 5 * MINUTE_MS;

/**
 * A meter that comes back reports, which prompts delivery at once. This is for
 * messages lost while it stayed connected, so the gaps grow with the wait.
 */
export async function resendDueTokens(services: Services): Promise<void> {
  const { db, clock, meterNetwork } = services;
  while (meterNetwork.isConnected()) {
    const now = sql`${clock.now()}::timestamptz`;
    const { rows } = await db.execute<{ deviceId: string }>(sql`
      with due as materialized (
        select id from credit_tokens where ${isIssued} and send_at <= ${now}
        limit ${RESENDS_AT_ONCE} for no key update skip locked
      )
      update credit_tokens set send_at = ${now} + least(
        interval '1 hour', greatest(interval '30 seconds', (${now} - issued_at) / 4))
      from due where credit_tokens.id = due.id
      returning device_id as "deviceId"`);
    await deliverOldest(
      services,
      rows.map(row => row.deviceId),
    );
    if (rows.length < RESENDS_AT_ONCE) return;
  }
}

type DueText = {
  id: string;
  token: string;
  serial: string;
  mobile: string;
  reference: string;
  amount: Money;
  currency: string;
  waiting: Money;
};

/** Putting the next try off is the claim, so two instances do not both send. */
async function claimDueTexts({ db, clock }: Services): Promise<DueText[]> {
  const now = clock.now();
  const { rows } = await db.execute<DueText>(sql`
    with due as materialized (
      select id from credit_tokens where ${isIssued} and text_at <= ${now}
      order by tid limit ${TEXTS_AT_ONCE} for no key update skip locked
    )
    update credit_tokens set text_at = ${later(now, TEXT_RETRY_MS)}
    from due, meters
    where credit_tokens.id = due.id and meters.id = credit_tokens.supply_id
    returning credit_tokens.id, token, serial, mobile, reference, amount, currency,
      ${waitingCredit} as waiting`);
  return rows;
}

function textFor(supplierName: string, due: DueText): string {
  const digits = due.token.replace(/\d{4}(?!$)/g, '$& ');
  return `${supplierName}: ${due.currency} ${moneyText(due.amount)} is paid but not yet on your meter ending ${due.serial.slice(-4)}. Key in ${digits} or sync by Bluetooth in the app. Ref ${due.reference}`;
}

async function sendText(services: Services, due: DueText): Promise<void> {
  const { db, sms, settings, log } = services;
  try {
    // With nothing waiting, the meter's lifetime total shows that it was keyed in.
    if (due.waiting > 0)
      await sms.send(due.mobile, textFor(settings.SUPPLIER_NAME, due));
  } catch (err) {
    log.warn({ err }, "A token's text will be tried again");
    return;
  }
  await db
    .update(creditTokens)
    .set({ textAt: null })
    .where(eq(creditTokens.id, due.id));
}

/** Whoever is at home can key the digits in, even if the payer has closed the receipt. */
export async function textWaitingTokens(services: Services): Promise<void> {
  let due: DueText[];
  do {
    due = await claimDueTexts(services);
    await Promise.all(due.map(text => sendText(services, text)));
  } while (due.length === TEXTS_AT_ONCE);
}
