import {
  complaintSchema,
  uploadedPhotoSchema,
} from '@smart-gas-meter/server/complaints/schemas';
import { pageOf } from '@smart-gas-meter/server/http/schemas';
import { accountApi } from '../src/account/api';
import * as api from '../src/networking/complaints';
import { signIn } from './fixtures/app';
import { aComplaint, complaints, moveTo } from './fixtures/standIn';

const id = 'complaint-1';
const request = {
  requestId: 'new',
  meterId: 'meter-1',
  category: 'Leak',
  description: 'A smell of gas.',
  photoIds: ['photo-1'],
};

test.each([
  ['the list', () => api.fetchComplaints(accountApi), pageOf(complaintSchema)],
  [
    'a new complaint',
    () => api.raiseComplaint(accountApi, request),
    complaintSchema,
  ],
  [
    'a revision',
    () => api.reviseComplaint(accountApi, id, request),
    complaintSchema,
  ],
  [
    'a reopening',
    () => api.reopenComplaint(accountApi, id, ''),
    complaintSchema,
  ],
  [
    'a comment',
    () =>
      api.commentOnComplaint(accountApi, id, {
        requestId: 'new',
        note: 'Hello',
      }),
    complaintSchema,
  ],
  ['an upload', () => api.uploadPhoto(accountApi, {}), uploadedPhotoSchema],
])(
  "the stand-in answers %s in the server's shape",
  async (_name, call, schema) => {
    complaints.list = [moveTo(aComplaint(), 'Resolved')];
    await signIn();
    const reply = await call();
    expect(schema.parse(reply)).toEqual(reply);
  },
);
