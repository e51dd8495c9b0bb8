import type {
  ComplaintCategory,
  ComplaintRequest,
} from '@smart-gas-meter/domain/wire/complaints';

/** What the screen that opens a new complaint already knows. */
export interface ComplaintSubject {
  meterId?: string;
  category?: ComplaintCategory;
  paymentReference?: string;
  /** The id of the earlier complaint. */
  followUpOf?: string;
}

/** Names a complaint from the moment that it is sent. */
export interface SentComplaint {
  requestId: string;
  /** Null until the server has answered. */
  id: string | null;
}

/** Still the customer's to change. Nothing of it has left the phone, unless it has `earlierSend`. */
export interface ComplaintDraft extends ComplaintSubject {
  id: string;
  description: string;
  /** The names of their files on the phone. */
  photos: string[];
  corrects?: SentComplaint;
  /** Opened and not yet changed, so none of its words are the customer's. */
  untouched?: boolean;
  /** The code with which the server turned it back. */
  refusal?: string;
  /** The id of the complaint that it was to correct when it was turned back. */
  refusedFor?: string | null;
  /** The first release sent drafts as they stood, under their `id`, and did not record whether it had. */
  earlierSend?: { uploadIds: Record<string, string | null> };
}

/** The draft of a comment, or of the note for a reopening. */
interface NoteDraft {
  text: string;
  refused?: { code: string; category: ComplaintCategory };
  /** As for a complaint's draft. `entries` is the length of the history when it was written. */
  earlierSend?: { entries: number };
}

export type ReportDetails = Omit<ComplaintRequest, 'requestId' | 'photoIds'>;

interface Frozen {
  requestId: string;
  about: SentComplaint;
  category: ComplaintCategory;
}

export interface OutgoingReport extends Frozen {
  kind: 'Report' | 'Correction';
  draftId: string;
  details: ReportDetails;
}

export interface OutgoingNote extends Frozen {
  kind: 'Comment' | 'Reopening';
  note: string;
}

export interface OutgoingPhoto extends Frozen {
  kind: 'Photo';
  name: string;
  uploadId: string | null;
}

/** Sent by the customer and not yet answered by the server. It may have arrived, so it never changes. */
export type Outgoing = OutgoingReport | OutgoingNote | OutgoingPhoto;

/** All that the customer has written and the server is not known to hold. */
export interface Unsent {
  drafts: ComplaintDraft[];
  /** By the complaint's id. */
  notes: Partial<Record<string, NoteDraft>>;
  /** Oldest first. */
  outbox: Outgoing[];
  refusedPhotos: (OutgoingPhoto & { refusal: string })[];
}

/** What the gallery gives: the files chosen, which may be none, or a refusal. */
export type GalleryChoice = { uris: string[] } | 'denied';

export interface ViewfinderProps {
  /** False lets go of the camera, as while another app covers ours. */
  active: boolean;
  /** Gives the way to take a photo once the camera runs, and null when it stops. */
  onShutter(shutter: Shutter | null): void;
  onFault(): void;
}

export interface Shutter {
  /** Resolves to the new file's address. */
  take(flash: 'auto' | 'off'): Promise<string>;
}
