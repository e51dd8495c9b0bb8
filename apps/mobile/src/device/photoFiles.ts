import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Not the cache, which the system may empty under a draft. Its path changes when iOS updates the app, so drafts hold only names. */
const FOLDER = `${DocumentDirectoryPath}/draft-photos`;

const pathOf = (name: string) => `${FOLDER}/${name}.jpg`;

/** Only a temporary file of the app's own is removed afterwards, never the customer's original. */
export async function keepPhotoFile(name: string, uri: string) {
  await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  const source = decodeURI(uri.replace(/^file:\/\//, ''));
  await copyFile(source, pathOf(name));
  const isOurs = [CachesDirectoryPath, TemporaryDirectoryPath].some(folder =>
    source.startsWith(folder),
  );
  if (isOurs) await unlink(source);
}

export const photoFileUri = async (name: string) => `file://${pathOf(name)}`;

/** React Native streams a `{uri}` body from the file itself. */
export async function photoUpload(
  name: string,
): Promise<{ body: object; bytes: number }> {
  const { size } = await stat(pathOf(name));
  return { body: { uri: await photoFileUri(name) }, bytes: size };
}

export async function erasePhotoFile(name: string) {
  if (await exists(pathOf(name))) await unlink(pathOf(name));
}

export async function erasePhotoFilesExcept(names: string[]) {
  if (!(await exists(FOLDER))) return;
  const kept = names.map(pathOf);
  const paths = (await readdir(FOLDER)).map(file => `${FOLDER}/${file}`);
  for (const path of paths) if (!kept.includes(path)) await unlink(path);
}
