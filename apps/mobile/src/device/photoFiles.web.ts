/** Photos are too large for localStorage, so the preview keeps them in the browser's cache storage. */
const SHELF = 'draft-photos';

const keyOf = (name: string) => `/${SHELF}/${name}`;

async function read(name: string) {
  const kept = await caches.match(keyOf(name));
  if (!kept) throw new Error('The photo is no longer stored');
  return kept.blob();
}

export async function keepPhotoFile(name: string, uri: string) {
  const shelf = await caches.open(SHELF);
  await shelf.put(keyOf(name), new Response(await (await fetch(uri)).blob()));
  URL.revokeObjectURL(uri);
}

export const photoFileUri = async (name: string) =>
  URL.createObjectURL(await read(name));

export async function photoUpload(name: string) {
  const body = await read(name);
  return { body, bytes: body.size };
}

export async function erasePhotoFile(name: string) {
  await (await caches.open(SHELF)).delete(keyOf(name));
}

export async function erasePhotoFilesExcept(names: string[]) {
  // Browsers offer cache storage only on https and on this computer's own address.
  if (!window.isSecureContext) return;
  const shelf = await caches.open(SHELF);
  for (const key of await shelf.keys())
    if (!names.some(name => key.url.endsWith(keyOf(name))))
      await shelf.delete(key);
}
