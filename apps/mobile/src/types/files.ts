export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  timeoutMs: number;
}

export interface Download {
  status: number;
  /** The content as text; only its ASCII is reliable. */
  read(): Promise<string>;
  /** Opens the share sheet. Closing that without sharing is no failure. */
  share(mediaType: string): Promise<void>;
  erase(): Promise<void>;
}
