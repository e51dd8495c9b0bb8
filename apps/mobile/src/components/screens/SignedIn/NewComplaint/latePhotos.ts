import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { create } from 'zustand';
import { accountApi } from 'src/account/api';
import { keepComplaint } from 'src/hooks';
import { reviseComplaint } from 'src/networking';
import { draftAbout, settleDraft } from 'src/stores/complaintDrafts';
import type { ComplaintSubject } from 'src/types/complaints';
import { uploadedIds, uploadMissing } from './photoUploads';

/** By the complaint's id: whether its photos are on their way. */
export const useLatePhotos = create<Partial<Record<string, boolean>>>(
  () => ({}),
);

/** For a complaint that went ahead of its photos. What fails stays in the draft, which its screen then offers. */
export async function sendPhotosAfter(
  subject: ComplaintSubject,
  { id, requestId }: Complaint,
) {
  useLatePhotos.setState({ [id]: true });
  await uploadMissing(subject);
  const draft = draftAbout(subject);
  const revised =
    draft?.requestId === requestId &&
    (await reviseComplaint(accountApi, id, {
      photoIds: uploadedIds(draft),
    }).catch(() => null));
  if (revised) {
    keepComplaint(revised);
    settleDraft(revised);
  }
  useLatePhotos.setState({ [id]: false });
}
