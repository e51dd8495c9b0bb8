import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Download, DownloadRequest } from 'src/types/files';

function save(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

/** The browser's own share sheet where it has one; elsewhere the file is saved. */
async function share(file: File) {
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) save(file);
  }
}

export async function download({
  url,
  headers,
  fileName,
  timeoutMs,
}: DownloadRequest): Promise<Download> {
  const reply = await fetch(url, {
    headers,
    signal: AbortSignal.timeout(timeoutMs),
  });
  const body = await reply.blob();
  return {
    status: reply.status,
    read: () => body.text(),
    erase: eraseDownloads,
    share: type => share(new File([body], fileName, { type })),
  };
}

/** The preview holds a download only in memory. */
export const eraseDownloads = () => Promise.resolve();
