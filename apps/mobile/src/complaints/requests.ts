import { MOST_PHOTO_BYTES } from '@smart-gas-meter/domain/complaintInput';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { accountApi } from 'src/account/api';
import { photoUpload } from 'src/device/photoFiles';
import {
  addPhotoToComplaint,
  asFailure,
  CallFailure,
  commentOnComplaint,
  raiseComplaint,
  reopenComplaint,
  reviseComplaint,
  uploadPhoto,
} from 'src/networking';
import type { Outgoing, OutgoingPhoto } from 'src/types/complaints';
import { isInOutbox, noteUpload } from './outbox';

async function upload(photo: OutgoingPhoto) {
  const { body, bytes } = await photoUpload(photo.name).catch(() => {
    throw new CallFailure('refused', 'PhotoUnreadable');
  });
  if (bytes > MOST_PHOTO_BYTES)
    throw new CallFailure('refused', 'PhotoTooLarge');
  const { id } = await uploadPhoto(accountApi, body);
  // It was removed meanwhile, or its account signed out.
  if (!isInOutbox(photo)) throw new CallFailure('refused');
  noteUpload(photo, id);
  return id;
}

/** The upload's id is stored before it is used, so a repeat cannot add the photo twice. */
async function sendPhoto(photo: OutgoingPhoto, complaintId: string) {
  const add = (uploadId: string) =>
    addPhotoToComplaint(accountApi, complaintId, uploadId);
  try {
    if (photo.uploadId) return await add(photo.uploadId);
  } catch (error) {
    // The server drops unused uploads after a day, but the file is still here.
    if (asFailure(error).code !== 'PhotoNotFound') throw error;
  }
  return add(await upload(photo));
}

/** Safe to repeat, however long after. */
export function request(item: Outgoing): Promise<Complaint> {
  const { requestId } = item;
  // Only a report goes before its complaint has an id.
  const id = item.about.id ?? '';
  switch (item.kind) {
    case 'Report':
      return raiseComplaint(accountApi, { ...item.details, requestId });
    case 'Correction': {
      const { followUpOf, paymentReference = null, ...details } = item.details;
      return reviseComplaint(accountApi, id, {
        ...details,
        paymentReference,
        requestId,
      });
    }
    case 'Comment':
      return commentOnComplaint(accountApi, id, { requestId, note: item.note });
    case 'Reopening':
      return reopenComplaint(accountApi, id, { requestId, note: item.note });
    case 'Photo':
      return sendPhoto(item, id);
  }
}
