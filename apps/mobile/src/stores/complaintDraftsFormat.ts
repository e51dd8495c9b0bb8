import type { ComplaintSubject, Unsent } from 'src/types/complaints';
import { joinLists, type RecordFormat } from 'src/utils/recordFormat';

interface UnsentV1 {
  drafts: (ComplaintSubject & {
    openedWith: ComplaintSubject;
    requestId: string;
    description: string;
    photos: { name: string; id: string | null }[];
  })[];
  notes: Record<string, { text: string; requestId: string; entries: number }>;
}

const addOutbox = ({ drafts, notes }: UnsentV1): Unsent => ({
  drafts: drafts.map(({ openedWith, requestId, photos, ...written }) => ({
    ...written,
    id: requestId,
    photos: photos.map(({ name }) => name),
    earlierSend: {
      uploadIds: Object.fromEntries(photos.map(({ name, id }) => [name, id])),
    },
  })),
  notes: Object.fromEntries(
    Object.entries(notes).map(([complaintId, { text, entries }]) => [
      complaintId,
      { text, earlierSend: { entries } },
    ]),
  ),
  outbox: [],
  refusedPhotos: [],
});

export const unsentFormat: RecordFormat<Unsent> = {
  migrations: [addOutbox],
  join: (earlier, later) => ({
    drafts: joinLists(earlier.drafts, later.drafts, draft => draft.id),
    notes: { ...earlier.notes, ...later.notes },
    outbox: joinLists(earlier.outbox, later.outbox, item => item.requestId),
    refusedPhotos: joinLists(
      earlier.refusedPhotos,
      later.refusedPhotos,
      photo => photo.name,
    ),
  }),
};
