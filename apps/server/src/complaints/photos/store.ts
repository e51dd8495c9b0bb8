import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import type { UploadedPhoto } from '@smart-gas-meter/domain/wire/complaints';
import { and, eq, gt, lte, notInArray, or } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import type { Services } from '../../services';
import { refuse } from '../refusals';
import { complaintPhotos, complaints } from '../tables';

const UNUSED_LIFE_MS = DAY_MS;

export async function keepPhoto(
  { db, clock }: Services,
  uploadedBy: string,
  jpeg: Buffer,
): Promise<UploadedPhoto> {
  const id = crypto.randomUUID();
  const expiresAt = later(clock.now(), UNUSED_LIFE_MS);
  await db.insert(complaintPhotos).values({ id, uploadedBy, expiresAt, jpeg });
  return { id, expiresAt: expiresAt.toISOString() };
}

interface Attachment {
  userId: string;
  complaintId: string;
  photoIds: string[];
}

export async function attachPhotos(
  tx: Queryable,
  { userId, complaintId, photoIds }: Attachment,
  now: Date,
  firstPosition = 0,
): Promise<void> {
  for (const [index, id] of photoIds.entries()) {
    const position = firstPosition + index;
    const { rowCount } = await tx
      .update(complaintPhotos)
      .set({ complaintId, position, uploadedBy: null, expiresAt: null })
      .where(
        and(
          eq(complaintPhotos.id, id),
          eq(complaintPhotos.uploadedBy, userId),
          gt(complaintPhotos.expiresAt, now),
        ),
      );
    if (!rowCount) throw refuse('PhotoNotFound');
  }
}

/** Those that stay go back to their uploader for a moment, and are attached again in their new order. */
export async function replacePhotos(
  tx: Queryable,
  attachment: Attachment,
  now: Date,
): Promise<void> {
  const { userId, complaintId, photoIds } = attachment;
  const attached = eq(complaintPhotos.complaintId, complaintId);
  await tx
    .delete(complaintPhotos)
    .where(and(attached, notInArray(complaintPhotos.id, photoIds)));
  await tx
    .update(complaintPhotos)
    .set({
      complaintId: null,
      uploadedBy: userId,
      expiresAt: later(now, UNUSED_LIFE_MS),
    })
    .where(attached);
  await attachPhotos(tx, attachment, now);
}

/** The back office sees a photo once it is part of a complaint, and not before. */
export async function readPhoto(
  db: Queryable,
  id: string,
  reader: { userId: string } | 'backOffice',
): Promise<Buffer> {
  const mayRead =
    reader === 'backOffice'
      ? eq(complaintPhotos.complaintId, complaints.id)
      : or(
          eq(complaintPhotos.uploadedBy, reader.userId),
          eq(complaints.userId, reader.userId),
        );
  const [photo] = await db
    .select({ jpeg: complaintPhotos.jpeg })
    .from(complaintPhotos)
    .leftJoin(complaints, eq(complaints.id, complaintPhotos.complaintId))
    .where(and(eq(complaintPhotos.id, id), mayRead));
  if (!photo) throw refuse('PhotoNotFound');
  return photo.jpeg;
}

export async function dropUnusedPhotos({ db, clock }: Services): Promise<void> {
  await db
    .delete(complaintPhotos)
    .where(lte(complaintPhotos.expiresAt, clock.now()));
}
