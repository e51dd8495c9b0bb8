import type { Money } from '@smart-gas-meter/domain/money';
import { DAY_MS, later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { Services } from '../services';
import { sendNow } from '../messages/send';
import type { Contact } from '../users/identifier';
import { stillTrue } from './stillTrue';
import { notices } from './tables';

const AT_ONCE = 10;
const RETRY_AFTER_MS = 5 * MINUTE_MS;
const GIVE_UP_AFTER_MS = DAY_MS;

type DueMessage = Pick<Contact, 'kind' | 'value'> & {
  id: string;
  serial: string;
  balance: Money;
  wanted: boolean;
};

/** Putting the next try off is the claim, so instances never send the same message together. */
async function claimDue({
  db,
  clock,
  calendar,
}: Services): Promise<DueMessage[]> {
  const now = clock.now();
  const { rows } = await db.execute<DueMessage>(sql`
    with due as materialized (
      select id from notices where message_due_at <= ${now}
      order by message_due_at limit ${AT_ONCE} for update skip locked
    )
    update notices set message_due_at = ${later(now, RETRY_AFTER_MS)}
    from due, users, meters
    where notices.id = due.id and users.id = notices.user_id and meters.id = notices.supply_id
    returning notices.id, meters.serial, meters.balance,
      case when users.phone is null then 'email' else 'phone' end as kind,
      coalesce(users.phone, users.email) as value,
      users.notify_on and notices.at > ${later(now, -GIVE_UP_AFTER_MS)} and ${stillTrue(calendar.dateOf(now))} as wanted`);
  return rows;
}

async function send(services: Services, due: DueMessage): Promise<void> {
  try {
    if (due.wanted)
      await sendNow(services, due, {
        kind: 'LowBalance',
        serial: due.serial,
        balance: due.balance,
      });
  } catch (err) {
    services.log.warn({ err }, 'A low-balance message will be tried again');
    return;
  }
  await services.db
    .update(notices)
    .set({ messageDueAt: null })
    .where(eq(notices.id, due.id));
}

/** A closed app hears no notice, so a low balance is also told by SMS or e-mail. */
export async function sendDueMessages(services: Services): Promise<void> {
  let due: DueMessage[];
  do {
    due = await claimDue(services);
    await Promise.all(due.map(message => send(services, message)));
  } while (due.length === AT_ONCE);
}
