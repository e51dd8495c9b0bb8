import type { ComplaintCategory } from '@smart-gas-meter/domain/wire/complaints';

/** What the screen that opens a new complaint already knows. */
export interface ComplaintSubject {
  meterId?: string;
  category?: ComplaintCategory;
  paymentReference?: string;
  /** The id of the earlier complaint. */
  followUpOf?: string;
}

export interface DraftPhoto {
  /** The name of its file on the phone. */
  name: string;
  /** The server's id for it, once it is uploaded. */
  id: string | null;
}

export interface ComplaintDraft extends ComplaintSubject {
  /** How the form was opened. Each subject has a draft of its own, so none replaces another. */
  openedWith: ComplaintSubject;
  requestId: string;
  description: string;
  photos: DraftPhoto[];
}

/** A comment, or the note for a reopening, that has not been sent. */
export interface UnsentNote {
  text: string;
  requestId: string;
  /** The length of the history when it was written. */
  entries: number;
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
