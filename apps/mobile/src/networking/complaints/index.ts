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
import type { AccountApi } from '../client';

const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;
/** A multiple of three, so that the pieces join into one base64 text. */
const PIECE_BYTES = 3 * 4096;

const pathOf = (id: string) => `/complaints/${encodeURIComponent(id)}`;

export const fetchComplaints = (api: AccountApi, cursor?: string) =>
  api.get<Page<Complaint>>('/complaints', { params: { cursor } });

export const fetchComplaint = (api: AccountApi, id: string) =>
  api.get<Complaint>(pathOf(id));

export async function findComplaintOf(api: AccountApi, requestId: string) {
  const page = await api.get<Page<Complaint>>('/complaints', {
    params: { requestId },
  });
  return page.items[0];
}

export const raiseComplaint = (api: AccountApi, request: ComplaintRequest) =>
  api.post<Complaint>('/complaints', request);

export const reviseComplaint = (
  api: AccountApi,
  id: string,
  revision: RevisionRequest,
) => api.post<Complaint>(`${pathOf(id)}/revisions`, revision);

export const reopenComplaint = (
  api: AccountApi,
  id: string,
  reopening: CommentRequest,
) => api.post<Complaint>(`${pathOf(id)}/reopen`, reopening);

export const addPhotoToComplaint = (
  api: AccountApi,
  id: string,
  photoId: string,
) => api.post<Complaint>(`${pathOf(id)}/photos`, { photoId });

export const commentOnComplaint = (
  api: AccountApi,
  id: string,
  comment: CommentRequest,
) => api.post<Complaint>(`${pathOf(id)}/comments`, comment);

export const markComplaintSeen = (
  api: AccountApi,
  id: string,
  entries: number,
) => api.post<Complaint>(`${pathOf(id)}/seen`, { entries });

export const uploadPhoto = (api: AccountApi, file: object) =>
  api.post<UploadedPhoto>('/complaint-photos', file, {
    headers: { 'Content-Type': 'application/octet-stream' },
    // Left to itself, axios would send a phone's `{uri}` as JSON.
    transformRequest: [(body: object) => body],
    timeout: PHOTO_TIMEOUT_MS,
  });

/** Gives a data address, so a private photo never enters the phone's image cache on disk. */
export async function fetchPhoto(
  api: AccountApi,
  path: string,
): Promise<string> {
  const bytes = new Uint8Array(
    await api.get<ArrayBuffer>(path, {
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT_MS,
    }),
  );
  let address = 'data:image/jpeg;base64,';
  for (let at = 0; at < bytes.length; at += PIECE_BYTES)
    address += toBase64(bytes.subarray(at, at + PIECE_BYTES));
  return address;
}
