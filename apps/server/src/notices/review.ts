import { inArray, sql, type SQL } from 'drizzle-orm';
import { takeTurn, type Queryable } from '../adapters/database';
import { givenRows, isAmong } from '../adapters/givenRows';
import {
  lockUnsent,
  queueMessages,
  wakeSenders,
  withdrawMessages,
  type Unsent,
} from '../messages/outbox';
import type { Services } from '../services';
import { supplyChanges } from '../supplies/tables';
import { decide, type Decision } from './decide';
import { readListeners, type Listener } from './listeners';
import { warnings } from './tables';

const AT_ONCE = 200;

type Change = typeof supplyChanges.$inferSelect;
type Decided = Listener & Decision;

const whose = ({ supplyId, userId }: Pick<Listener, 'supplyId' | 'userId'>) =>
  `${supplyId} ${userId}`;

const suppliesOf = (rows: Change[]) => [
  ...new Set(rows.map(({ supplyId }) => supplyId)),
];

/** An account has at most one notice of how a supply stands: new at each level, and kept up to date within it. */
async function saveNotices(tx: Queryable, now: Date, decided: Decided[]) {
  const given = givenRows(
    decided.filter(({ userId }) => userId),
    {
      user_id: ['uuid', ({ userId }) => userId],
      supply_id: ['uuid', ({ supplyId }) => supplyId],
      once_key: ['text', ({ supplyId }) => `level:${supplyId}`],
      content: ['jsonb', ({ notice }) => notice && JSON.stringify(notice)],
      is_new: ['boolean', ({ warning }) => warning !== undefined],
    },
  );
  const isTheirs = sql`notices.user_id = given.user_id and notices.once_key = given.once_key`;
  await tx.execute(sql`
    delete from notices using ${given}
    where ${isTheirs} and (is_new or given.content is null)`);
  await tx.execute(sql`
    update notices set content = given.content from ${given}
    where ${isTheirs} and notices.content <> given.content`);
  await tx.execute(sql`
    insert into notices (user_id, supply_id, once_key, content, at)
    select user_id, supply_id, once_key, content, ${now}::timestamptz from ${given}
    where is_new and content is not null`);
}

/** Digits that were keyed in show only in the meter's total, so their token does not end and withdraw its own text. */
function isNeedlessToken({ supplyId, content }: Unsent, listeners: Listener[]) {
  if (content?.kind !== 'TokenWaiting') return false;
  const now = listeners.find(one => one.supplyId === supplyId)?.situation;
  return (
    !now ||
    now.waiting < content.amount ||
    now.supplierReason === 'MeterRemoved'
  );
}

async function review(services: Services, tx: Queryable, changes: Change[]) {
  const supplyIds = suppliesOf(changes);
  const listeners = await readListeners(services, tx, supplyIds);
  const told = await tx
    .select()
    .from(warnings)
    .where(isAmong(warnings.supplyId, 'uuid', supplyIds));
  const lastTold = new Map(told.map(row => [whose(row), row]));
  const allUnsent = await lockUnsent(tx, supplyIds);
  const unsentByKey = new Map(allUnsent.map(row => [row.key, row]));

  const decided = listeners
    .map(listener => {
      const last = lastTold.get(whose(listener));
      const unsent = last && unsentByKey.get(last.messageKey);
      const recovered = changes.some(
        ({ supplyId, roseTo }) =>
          supplyId === listener.supplyId &&
          roseTo !== null &&
          roseTo >= listener.situation.threshold,
      );
      return {
        last,
        ...listener,
        unsent,
        ...decide(listener, { last, unsent, recovered }),
      };
    })
    .filter(({ last, warning }) => last || warning);

  const untrue = [
    ...allUnsent.filter(unsent => isNeedlessToken(unsent, listeners)),
    ...decided.flatMap(({ unsent, message }) =>
      unsent && unsent.key !== message?.key ? unsent : [],
    ),
  ];
  await withdrawMessages(
    tx,
    untrue.map(({ key }) => key),
  );
  if (decided.length === 0) return;
  await queueMessages(
    services,
    tx,
    decided.flatMap(({ message }) => message ?? []),
  );
  await saveNotices(tx, services.clock.now(), decided);

  const changed = decided.filter(({ warning }) => warning);
  if (changed.length === 0) return;
  const replaced = changed.flatMap(({ last }) => last?.messageKey ?? []);
  await tx.delete(warnings).where(inArray(warnings.messageKey, replaced));
  await tx
    .insert(warnings)
    .values(changed.flatMap(({ warning }) => warning ?? []));
}

/** Brings notices and unsent messages up to date with the supplies that have changed, or those of them that `which` picks. */
export async function reviewChanges(
  services: Services,
  { which, stopping }: { which?: SQL; stopping?: AbortSignal },
): Promise<void> {
  const { db } = services;
  while (!stopping?.aborted) {
    const changes = await db
      .select()
      .from(supplyChanges)
      .where(which)
      .orderBy(supplyChanges.id)
      .limit(AT_ONCE);
    if (changes.length === 0) return;
    await db.transaction(async tx => {
      // Reviews take turns, so that two instances cannot both find one change new.
      await takeTurn(tx, 'notices');
      const taken = await tx
        .delete(supplyChanges)
        .where(isAmong(supplyChanges.supplyId, 'uuid', suppliesOf(changes)))
        .returning();
      if (taken.length > 0) await review(services, tx, taken);
    });
    wakeSenders(services);
    if (changes.length < AT_ONCE) return;
  }
}
