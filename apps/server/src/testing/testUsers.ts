import { meterLinks } from '../supplies/tables';
import { openSession } from '../sign-in/sessions';
import { users } from '../users/tables';

let usersMade = 0;

/** A signed-in user, linked to the given meters. */
export async function addUser({ db, clock }, { meters = [], ...fields } = {}) {
  const now = clock.now();
  const phone = `+9190000${String(++usersMade).padStart(5, '0')}`;
  const [user] = await db
    .insert(users)
    .values({ phone, createdAt: now, ...fields })
    .returning();
  for (const meter of meters) {
    await db
      .insert(meterLinks)
      .values({ userId: user.id, supplyId: meter.id, linkedAt: now });
  }
  return { ...user, token: await openSession(db, user.id, now) };
}
