import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Page } from '@smart-gas-meter/domain/wire/common';
import type {
  CommentRequest,
  Complaint,
  ComplaintRequest,
  RevisionRequest,
  UploadedPhoto,
} from '@smart-gas-meter/domain/wire/complaints';
import { toBase64 } from 'src/utils/base64';
import { accountApi } from '../client';

const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;
/** A multiple of three, so that the pieces join into one base64 text. */
const PIECE_BYTES = 3 * 4096;

const pathOf = (id: string) => `/complaints/${encodeURIComponent(id)}`;

export const fetchComplaints = (cursor?: string) =>
  accountApi.get<Page<Complaint>>('/complaints', { params: { cursor } });

export const fetchComplaint = (id: string) =>
  accountApi.get<Complaint>(pathOf(id));

export async function findComplaintOf(requestId: string) {
  const page = await accountApi.get<Page<Complaint>>('/complaints', {
    params: { requestId },
  });
  return page.items[0];
}

export const raiseComplaint = (request: ComplaintRequest) =>
  accountApi.post<Complaint>('/complaints', request);

export const reviseComplaint = (id: string, revision: RevisionRequest) =>
  accountApi.post<Complaint>(`${pathOf(id)}/revisions`, revision);

export const reopenComplaint = (id: string, note: string) =>
  accountApi.post<Complaint>(`${pathOf(id)}/reopen`, { note });

export const commentOnComplaint = (id: string, comment: CommentRequest) =>
  accountApi.post<Complaint>(`${pathOf(id)}/comments`, comment);

export const markComplaintSeen = (id: string, entries: number) =>
  accountApi.post<Complaint>(`${pathOf(id)}/seen`, { entries });

export const uploadPhoto = (
  file: object,
  onProgress: (share: number) => void,
  signal: AbortSignal,
) =>
  accountApi.post<UploadedPhoto>('/complaint-photos', file, {
    headers: { 'Content-Type': 'application/octet-stream' },
    // Left to itself, axios would send a phone's `{uri}` as JSON.
    transformRequest: [(body: object) => body],
    timeout: PHOTO_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });

/** Gives a data address, so a private photo never enters the phone's image cache on disk. */
export async function fetchPhoto(path: string): Promise<string> {
  const bytes = new Uint8Array(
    await accountApi.get<ArrayBuffer>(path, {
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT_MS,
    }),
  );
  let address = 'data:image/jpeg;base64,';
  for (let at = 0; at < bytes.length; at += PIECE_BYTES)
    address += toBase64(bytes.subarray(at, at + PIECE_BYTES));
  return address;
}
