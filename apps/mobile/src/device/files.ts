import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Download, DownloadRequest } from 'src/types/files';

/** The cache is left out of backups, and is a place that the share sheet may read. */
const FOLDER = `${CachesDirectoryPath}/downloads`;

async function erase(path: string) {
  if (await exists(path)) await unlink(path);
}

/** Rejects if the server cannot be reached. Any reply at all, even a refusal, resolves. */
export async function download({
  url,
  headers,
  fileName,
  timeoutMs,
}: DownloadRequest): Promise<Download> {
  const path = `${FOLDER}/${fileName}`;
  await mkdir(FOLDER);
  await erase(path);
  const { statusCode } = await downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    cacheable: false,
    connectionTimeout: timeoutMs,
    readTimeout: timeoutMs,
  }).promise.catch(async (error: unknown) => {
    await erase(path);
    throw error;
  });
  return {
    status: statusCode,
    read: () => readFile(path, 'ascii'),
    erase: () => erase(path),
    async share(type) {
      await Share.open({ url: `file://${path}`, type, failOnCancel: false });
    },
  };
}

export const eraseDownloads = () => erase(FOLDER);
