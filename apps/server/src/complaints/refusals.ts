import {
  MOST_COMMENTS,
  PHOTO_LIMITS,
} from '@smart-gas-meter/domain/complaintInput';
import { REOPEN_DAYS } from '@smart-gas-meter/domain/complaintStates';
import type { ComplaintRefusalCode } from '@smart-gas-meter/domain/wire/complaints';
import { Refusal } from '../http/refusal';

const REFUSALS: Record<ComplaintRefusalCode, [number, string]> = {
  ComplaintNotFound: [404, 'We could not find that complaint.'],
  ComplaintPassedOn: [
    409,
    'We have this already. The complaint is now under your new mobile number.',
  ],
  PhotoNotFound: [
    404,
    'That photo is not here. Unused uploads expire, so upload it again.',
  ],
  PaymentNotFound: [404, 'This meter has no payment with that reference.'],
  RequestIdReused: [
    409,
    'That request id was already used with other details.',
  ],
  MoveNotAllowed: [409, 'The complaint cannot move to that status.'],
  NotResolved: [409, 'Only a resolved complaint can be reopened.'],
  AlreadyReopened: [409, 'A complaint can be reopened only once.'],
  ReopenTimeOver: [
    409,
    `A complaint can be reopened only within ${REOPEN_DAYS} days of being resolved.`,
  ],
  ComplaintNotOpen: [
    409,
    'This complaint is no longer open for comments or corrections.',
  ],
  TooManyComments: [
    409,
    `A complaint takes up to ${MOST_COMMENTS} comments from each side.`,
  ],
  TooManyPhotos: [409, `A complaint takes up to ${PHOTO_LIMITS.count} photos.`],
  ComplaintChanged: [
    409,
    'The complaint has changed since you opened it. Read what is new, then try again.',
  ],
  SupplyClosed: [
    409,
    'This supply has closed, so it takes no new complaint. Call the helpline.',
  ],
  AlreadyTaken: [409, 'Someone else has taken this complaint.'],
  FollowUpNotAllowed: [
    409,
    'A complaint takes one follow-up, about the same meter, once it can no longer be reopened.',
  ],
  PhotoTooLarge: [
    413,
    `The photo is over the limit of ${PHOTO_LIMITS.megabytes} MB.`,
  ],
  PhotoTooManyPixels: [
    413,
    `The photo is over the limit of ${PHOTO_LIMITS.megapixels} megapixels.`,
  ],
  NotAPhoto: [415, 'The file is not a JPEG, PNG, WebP or HEIC photo.'],
  PhotoUnreadable: [422, 'The photo is damaged or was cut short.'],
};

export function refuse(code: ComplaintRefusalCode, message?: string): Refusal {
  const [status, usualMessage] = REFUSALS[code];
  return new Refusal(status, code, message ?? usualMessage);
}
