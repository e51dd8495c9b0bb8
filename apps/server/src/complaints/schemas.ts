import {
  COMMENT_LIMITS,
  DESCRIPTION_LIMITS,
  NOTE_LIMITS,
  PHOTO_LIMITS,
  textProblem,
  type TextLimits,
} from '@smart-gas-meter/domain/complaintInput';
import {
  COMPLAINT_ACTORS,
  COMPLAINT_CATEGORIES,
  COMPLAINT_STATUSES,
  ENTRY_KINDS,
  type CommentRequest,
  type Complaint,
  type ComplaintRequest,
  type QueuedComplaint,
  type RevisionRequest,
  type UploadedPhoto,
} from '@smart-gas-meter/domain/wire/complaints';
import { PAYMENT_STATUSES } from '@smart-gas-meter/domain/wire/payments';
import { z } from 'zod';
import { decimal, instantText, storableText } from '../http/schemas';

/** Some platforms write UUIDs in capitals; PostgreSQL gives them back small. */
export const anyId = z.guid().toLowerCase();
export const category = z.enum(COMPLAINT_CATEGORIES);
export const status = z.enum(COMPLAINT_STATUSES);

const textWithin = (limits: TextLimits) =>
  storableText
    .trim()
    .refine(
      text => textProblem(text, limits) !== 'TooShort',
      `must have at least ${limits.least} ${limits.least === 1 ? 'character' : 'characters'}`,
    )
    .refine(
      text => textProblem(text, limits) !== 'TooLong',
      `must have at most ${limits.most} characters`,
    );

export const optionalNote = textWithin(NOTE_LIMITS).nullish();

const description = textWithin(DESCRIPTION_LIMITS);
const photoIds = z
  .array(anyId)
  .max(PHOTO_LIMITS.count, `must have at most ${PHOTO_LIMITS.count} photos`)
  .refine(ids => new Set(ids).size === ids.length, 'names a photo twice');
const paymentReference = storableText.trim().toUpperCase().min(1).max(40);

export const complaintRequestSchema = z.object({
  requestId: anyId,
  meterId: anyId,
  category,
  description,
  photoIds: photoIds.optional(),
  paymentReference: paymentReference.optional(),
  followUpOf: anyId.optional(),
}) satisfies z.ZodType<ComplaintRequest>;

export const revisionRequestSchema = z.object({
  requestId: anyId.optional(),
  meterId: anyId.optional(),
  category: category.optional(),
  description: description.optional(),
  photoIds: photoIds.optional(),
  paymentReference: paymentReference.nullish(),
}) satisfies z.ZodType<RevisionRequest>;

export const commentRequestSchema = z.object({
  requestId: anyId,
  note: textWithin(COMMENT_LIMITS),
}) satisfies z.ZodType<CommentRequest>;

const link = z.object({ id: z.string(), reference: z.string() }).nullable();

const entry = z.object({
  kind: z.enum(ENTRY_KINDS),
  status,
  at: instantText,
  note: z.string().nullable(),
  by: z.enum(COMPLAINT_ACTORS),
  requestId: z.string().nullable(),
  before: z
    .object({
      description: z.string(),
      category,
      serial: z.string(),
      paymentReference: z.string().nullable(),
    })
    .partial()
    .nullable(),
});

export const complaintSchema = z.object({
  id: z.string(),
  reference: z.string(),
  requestId: z.string(),
  meterId: z.string(),
  serial: z.string(),
  userId: z.string().nullable(),
  category,
  description: z.string(),
  correctedAt: instantText.nullable(),
  photoUrls: z.array(z.string()),
  paymentReference: z.string().nullable(),
  status,
  createdAt: instantText,
  answerBy: instantText,
  resolvedAt: instantText.nullable(),
  reopenedAt: instantText.nullable(),
  history: z.array(entry),
  unread: z.boolean(),
  followUpOf: link,
  followUp: link,
}) satisfies z.ZodType<Complaint>;

export const queuedComplaintSchema = complaintSchema.extend({
  consumerNumber: z.string(),
  customerName: z.string(),
  contact: z.string().nullable(),
  registeredMobile: z.string(),
  address: z.string(),
  overdue: z.boolean(),
  takenBy: z.string().nullable(),
  takenAt: instantText.nullable(),
  payment: z
    .object({
      reference: z.string(),
      amount: decimal,
      currency: z.string(),
      status: z.enum(PAYMENT_STATUSES),
      createdAt: instantText,
    })
    .nullable(),
  history: z.array(entry.extend({ staff: z.string().nullable() })),
}) satisfies z.ZodType<QueuedComplaint>;

export const uploadedPhotoSchema = z.object({
  id: z.string(),
  expiresAt: instantText,
}) satisfies z.ZodType<UploadedPhoto>;
