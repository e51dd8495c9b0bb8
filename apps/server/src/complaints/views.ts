import { isOverdue } from '@smart-gas-meter/domain/complaintStates';
import { moneyText } from '@smart-gas-meter/domain/money';
import type {
  Complaint,
  QueuedComplaint,
} from '@smart-gas-meter/domain/wire/complaints';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../adapters/database';
import { payments } from '../payments/tables';
import { meters } from '../supplies/tables';
import { users } from '../users/tables';
import { referenceOf } from './reference';
import { refuse } from './refusals';
import { complaintEntries, complaintPhotos, complaints } from './tables';

export const PHOTOS_PATH = '/complaint-photos';
export const BACK_OFFICE_PHOTOS_PATH = '/backoffice/complaints/photos';

const earlier = alias(complaints, 'earlier');
const followUp = alias(complaints, 'follow_up');

/** One statement, so a complaint's status and its history are always of the same moment. */
export const selectComplaints = (db: Queryable) =>
  db
    .select({
      ...getTableColumns(complaints),
      meterId: meters.id,
      serial: meters.serial,
      consumerNumber: meters.consumerNumber,
      customerName: meters.customerName,
      registeredMobile: meters.mobile,
      address: meters.address,
      payment: {
        reference: payments.reference,
        amount: payments.amount,
        currency: payments.currency,
        status: payments.status,
        createdAt: payments.createdAt,
      },
      authorsMobile: users.phone,
      contact: sql<string | null>`coalesce(${users.phone}, ${users.email})`,
      earlier: { id: earlier.id, number: earlier.number },
      followUp: { id: followUp.id, number: followUp.number },
      photoIds: sql<string[]>`array(
        select p.id::text from ${complaintPhotos} p
        where p.complaint_id = ${complaints.id} order by p.position)`,
      history: sql<QueuedComplaint['history']>`(
        select json_agg(json_build_object(
          'kind', e.kind, 'status', e.status, 'at', e.at, 'note', e.note, 'by', e.by,
          'requestId', case when e.by = 'Customer' then e.request_id end,
          'before', e.before, 'staff', e.staff
        ) order by e.position)
        from ${complaintEntries} e where e.complaint_id = ${complaints.id})`,
    })
    .from(complaints)
    .innerJoin(meters, eq(meters.id, complaints.supplyId))
    .leftJoin(users, eq(users.id, complaints.userId))
    .leftJoin(payments, eq(payments.reference, complaints.paymentReference))
    .leftJoin(earlier, eq(earlier.id, complaints.followUpOf))
    .leftJoin(followUp, eq(followUp.followUpOf, complaints.id));

export type FullComplaint = Awaited<
  ReturnType<typeof selectComplaints>
>[number];

export const byAuthor = (userId: string, complaintId: string) =>
  sql`${complaints.id} = ${complaintId} and ${complaints.userId} = ${userId}`;

/** Someone else's complaint is refused just as one that does not exist. */
export async function requireComplaint(
  db: Queryable,
  which: SQL,
): Promise<FullComplaint> {
  const [complaint] = await selectComplaints(db).where(which);
  if (!complaint) throw refuse('ComplaintNotFound');
  return complaint;
}

const linkTo = (other: FullComplaint['followUp']) =>
  other && { id: other.id, reference: referenceOf(other.number) };

const historyOf = ({ history }: FullComplaint) =>
  history.map(entry => ({ ...entry, at: new Date(entry.at).toISOString() }));

export const forAuthor = (row: FullComplaint): Complaint => ({
  id: row.id,
  reference: referenceOf(row.number),
  requestId: row.requestId,
  meterId: row.meterId,
  serial: row.serial,
  userId: row.userId,
  category: row.category,
  description: row.description,
  correctedAt: row.correctedAt?.toISOString() ?? null,
  photoUrls: row.photoIds.map(id => `${PHOTOS_PATH}/${id}`),
  paymentReference: row.paymentReference,
  status: row.status,
  createdAt: row.createdAt.toISOString(),
  answerBy: row.answerBy.toISOString(),
  resolvedAt: row.resolvedAt?.toISOString() ?? null,
  reopenedAt: row.reopenedAt?.toISOString() ?? null,
  history: historyOf(row).map(({ staff, ...entry }) => entry),
  unread: row.lastNewsEntry > row.lastSeenEntry,
  followUpOf: linkTo(row.earlier),
  followUp: linkTo(row.followUp),
});

export const forBackOffice = (
  row: FullComplaint,
  now: Date,
): QueuedComplaint => ({
  ...forAuthor(row),
  photoUrls: row.photoIds.map(id => `${BACK_OFFICE_PHOTOS_PATH}/${id}`),
  consumerNumber: row.consumerNumber,
  customerName: row.customerName,
  contact: row.contact,
  registeredMobile: row.registeredMobile,
  address: row.address,
  overdue: isOverdue(row, now),
  takenBy: row.takenBy,
  takenAt: row.takenAt?.toISOString() ?? null,
  payment: row.payment && {
    ...row.payment,
    amount: moneyText(row.payment.amount),
    createdAt: row.payment.createdAt.toISOString(),
  },
  history: historyOf(row),
});
