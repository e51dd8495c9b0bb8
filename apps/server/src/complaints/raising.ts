import { needsFollowUp } from '@smart-gas-meter/domain/complaintStates';
import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import type { ComplaintRequest } from '@smart-gas-meter/domain/wire/complaints';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { meterNotFound, notSignedIn, tooManyTries } from '../http/refusal';
import { meterLinks, supplies } from '../supplies/tables';
import { payments } from '../payments/tables';
import type { Services } from '../services';
import { users } from '../users/tables';
import { answerByFor } from './answerTime';
import { checkReportNotPassedOn } from './newMobile';
import { pageStaff } from './paging';
import { attachPhotos } from './photos/store';
import { refuse } from './refusals';
import { complaintEntries, complaints } from './tables';
import {
  byAuthor,
  requireComplaint,
  selectComplaints,
  type FullComplaint,
} from './views';

type AuthoredRequest = ComplaintRequest & { userId: string };

/** Photos may have followed the request, and corrections replaced what it said. */
function wasRaisedBy(raised: FullComplaint, request: ComplaintRequest) {
  const { photoIds = [], paymentReference = null, followUpOf = null } = request;
  const first = raised.history.reduceRight(
    (details, { before }) => ({ ...details, ...before }),
    raised,
  );
  return (
    first.category === request.category &&
    first.description === request.description &&
    first.paymentReference === paymentReference &&
    first.followUpOf === followUpOf &&
    (raised.correctedAt !== null ||
      (raised.meterId === request.meterId &&
        photoIds.every(id => raised.photoIds.includes(id))))
  );
}

/** One author's requests take turns, so a repeat always finds the first and no limit is outrun. */
async function takeAuthorsTurn(tx: Queryable, userId: string) {
  const [author] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!author) throw notSignedIn();
}

/** A leaver can see their complaints to the end, but start none. Word of a leak is never turned away. */
export async function checkLink(
  tx: Queryable,
  {
    userId,
    meterId,
    category,
  }: Pick<AuthoredRequest, 'userId' | 'meterId' | 'category'>,
) {
  const [linked] = await tx
    .select({ closedAt: supplies.closedAt })
    .from(meterLinks)
    .innerJoin(supplies, eq(supplies.id, meterLinks.supplyId))
    .where(and(eq(meterLinks.userId, userId), eq(supplies.id, meterId)));
  if (!linked) throw meterNotFound();
  if (linked.closedAt && category !== 'Leak') throw refuse('SupplyClosed');
}

export async function checkPayment(
  tx: Queryable,
  meterId: string,
  reference?: string | null,
) {
  if (!reference) return;
  const payment = and(
    eq(payments.reference, reference),
    eq(payments.supplyId, meterId),
  );
  if (!(await tx.$count(payments, payment))) throw refuse('PaymentNotFound');
}

/** A follow-up needs no link: the author may have removed the meter since. */
async function checkSubject(
  tx: Queryable,
  request: AuthoredRequest,
  now: Date,
) {
  const { userId, meterId, followUpOf, paymentReference } = request;
  if (followUpOf) {
    const earlier = await requireComplaint(tx, byAuthor(userId, followUpOf));
    if (
      earlier.followUp ||
      earlier.meterId !== meterId ||
      !needsFollowUp(earlier, now)
    )
      throw refuse('FollowUpNotAllowed');
  } else {
    await checkLink(tx, request);
  }
  await checkPayment(tx, meterId, paymentReference);
}

/** Leaks are counted apart, so that other complaints never use up the turn of one. */
async function checkDailyLimit(
  tx: Queryable,
  { userId, category }: AuthoredRequest,
  most: number,
  now: Date,
) {
  const dayAgo = later(now, -DAY_MS);
  const [oldestCounted] = await tx
    .select({ createdAt: complaints.createdAt })
    .from(complaints)
    .where(
      and(
        eq(complaints.userId, userId),
        eq(complaints.canWait, category !== 'Leak'),
        gt(complaints.createdAt, dayAgo),
      ),
    )
    .orderBy(desc(complaints.createdAt))
    .offset(most - 1)
    .limit(1);
  if (oldestCounted)
    throw tooManyTries(oldestCounted.createdAt.getTime() - dayAgo.getTime());
}

/** The same request gives the same complaint, however often it is sent. */
export function raiseComplaint(
  services: Services,
  request: AuthoredRequest,
): Promise<FullComplaint> {
  const { db, clock, settings } = services;
  const { photoIds = [], ...fields } = request;
  const ofRequest = sql`${complaints.userId} = ${request.userId} and ${complaints.requestId} = ${request.requestId}`;
  return db.transaction(async tx => {
    await takeAuthorsTurn(tx, request.userId);
    const [raised] = await selectComplaints(tx).where(ofRequest);
    if (raised) {
      if (wasRaisedBy(raised, request)) return raised;
      throw refuse('RequestIdReused');
    }

    await checkReportNotPassedOn(tx, request);
    const now = clock.now();
    await checkSubject(tx, request, now);
    await checkDailyLimit(tx, request, settings.COMPLAINTS_PER_DAY, now);
    const id = crypto.randomUUID();
    await tx.insert(complaints).values({
      ...fields,
      id,
      supplyId: request.meterId,
      status: 'Open',
      createdAt: now,
      answerBy: answerByFor(settings, request.category, now),
    });
    await tx.insert(complaintEntries).values({
      complaintId: id,
      position: 1,
      kind: 'Change',
      status: 'Open',
      by: 'Customer',
      at: now,
    });
    await attachPhotos(
      tx,
      { userId: request.userId, complaintId: id, photoIds },
      now,
    );
    const complaint = await requireComplaint(tx, ofRequest);
    await pageStaff(services, tx, complaint);
    return complaint;
  });
}
