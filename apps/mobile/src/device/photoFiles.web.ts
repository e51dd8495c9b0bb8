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

export async function erasePhotoFile(name?: string) {
  // Browsers offer cache storage only on https and on this computer's own address.
  if (!window.isSecureContext) return;
  if (name === undefined) await caches.delete(SHELF);
  else await (await caches.open(SHELF)).delete(keyOf(name));
}
