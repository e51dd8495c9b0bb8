import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MOST_PHOTO_BYTES } from '@smart-gas-meter/domain/complaintInput';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import sharp from 'sharp';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { addComplainant, refusalOf } from '../../testing/testComplaints';
import {
  heicClaiming,
  heicPortrait,
  jpegClaiming,
  jpegPhoto,
  portraitWithLocation,
  twoColours,
} from '../../testing/testPhotos';
import { startTestServer } from '../../testing/testServer';

let server;
let address;
let asha;
const spool = mkdtempSync(join(tmpdir(), 'photo-test-'));

beforeAll(async () => {
  vi.stubEnv('TMPDIR', spool);
  server = await startTestServer({ environment: { PHOTOS_PER_HOUR: '5' } });
  address = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(async () => {
  asha = await addComplainant(server);
});
afterAll(async () => {
  await server.close();
  vi.unstubAllEnvs();
  rmSync(spool, { recursive: true });
});

async function keptFrom(file, type) {
  const { body } = await asha.upload(file, type);
  const photo = await asha.call('GET', `/complaint-photos/${body.id}`);
  expect(photo.headers['content-type']).toBe('image/jpeg');
  return sharp(photo.body);
}

async function expectUprightAndBare(photo) {
  const { format, width, height, exif, xmp, orientation } =
    await photo.metadata();
  expect({ format, width, height, exif, xmp, orientation }).toEqual({
    format: 'jpeg',
    width: 80,
    height: 160,
  });
  const [red, , blue] = await photo
    .extract({ left: 70, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
}

test('C1: a HEIC photo that calls itself a JPEG is converted', async () => {
  await expectUprightAndBare(await keptFrom(heicPortrait(), 'image/jpeg'));
});

test('C2: a portrait photo is kept upright, with no location', async () => {
  const taken = await portraitWithLocation();
  expect(await sharp(taken).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });
  await expectUprightAndBare(await keptFrom(taken));
});

test.each(['png', 'webp'])(
  'a large %s is kept as a smaller JPEG',
  async format => {
    const file = await (
      await twoColours(3200, 1000)
    )
      .toFormat(format)
      .toBuffer();
    const photo = await keptFrom(file, 'application/octet-stream');
    expect(await photo.metadata()).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 500,
    });
  },
);

async function cutShort(format) {
  const noise = sharp(randomBytes(200 * 200 * 3), {
    raw: { width: 200, height: 200, channels: 3 },
  });
  const whole = await noise.toFormat(format).toBuffer();
  return whole.subarray(0, whole.length / 2);
}

test.each([
  ['an empty file', () => Buffer.alloc(0), 415, 'NotAPhoto'],
  ['a PDF', () => Buffer.from('%PDF-1.7 and so on'), 415, 'NotAPhoto'],
  [
    'an SVG',
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    415,
    'NotAPhoto',
  ],
  [
    'a GIF',
    async () => (await twoColours()).gif().toBuffer(),
    415,
    'NotAPhoto',
  ],
  ['half a JPEG', () => cutShort('jpeg'), 422, 'PhotoUnreadable'],
  ['half a PNG', () => cutShort('png'), 422, 'PhotoUnreadable'],
  ['half a WebP', () => cutShort('webp'), 422, 'PhotoUnreadable'],
  [
    'part of a HEIC',
    () => heicPortrait().subarray(0, 950),
    422,
    'PhotoUnreadable',
  ],
  [
    'a JPEG of 65 megapixels',
    () => jpegClaiming(8100, 8000),
    413,
    'PhotoTooManyPixels',
  ],
  [
    'a HEIC of 400 megapixels',
    () => heicClaiming(20_000, 20_000),
    413,
    'PhotoTooManyPixels',
  ],
])('%s is refused with its cause', async (_name, make, status, code) => {
  expect(refusalOf(await asha.upload(await make()))).toEqual([status, code]);
  expect(
    readdirSync(spool).filter(name => name.startsWith('gas-photo')),
  ).toEqual([]);
});

describe('over a real connection', () => {
  const jpegStart = Buffer.from('ffd8ffe0'.padEnd(64, '0'), 'hex');

  function startUpload(headers, ...chunks) {
    const upload = request(`${address}/complaint-photos`, {
      method: 'POST',
      headers: {
        'authorization': `Bearer ${asha.user.token}`,
        'content-type': 'image/jpeg',
        ...headers,
      },
    });
    upload.on('error', () => {});
    for (const chunk of chunks) upload.write(chunk);
    return upload;
  }

  test.each([
    [
      'declares too much',
      { 'content-length': MOST_PHOTO_BYTES + 1 },
      [jpegStart],
      'PhotoTooLarge',
    ],
    [
      'sends too much without saying',
      {},
      [jpegStart, Buffer.alloc(MOST_PHOTO_BYTES)],
      'PhotoTooLarge',
    ],
    ['does not begin as a photo', {}, [Buffer.alloc(64)], 'NotAPhoto'],
  ])(
    'an upload that %s is refused before it ends',
    async (_name, headers, chunks, code) => {
      const upload = startUpload(headers, ...chunks);
      const reply = await new Promise(resolve =>
        upload.on('response', resolve),
      );
      expect(JSON.parse(Buffer.concat(await reply.toArray())).code).toBe(code);
      upload.destroy();
    },
  );

  test('an upload that drops leaves no file and no fault behind', async () => {
    const spooled = () =>
      readdirSync(spool).filter(name => name.startsWith('gas-photo'));
    const upload = startUpload({ 'content-length': 5000 }, jpegStart);
    await vi.waitFor(() => expect(spooled()).toHaveLength(1), 20_000);
    upload.destroy();
    await vi.waitFor(() => expect(spooled()).toEqual([]), 20_000);
    expect(server.logLines.join()).not.toContain('A request failed');
  });
});

test("a complaint's photos keep their order, and only its author and the back office see them", async () => {
  const file = await jpegPhoto();
  const uploads = await Promise.all([1, 2, 3].map(() => asha.upload(file)));
  const photoIds = uploads.map(({ body }) => body.id);
  const paths = photoIds.map(id => `/complaint-photos/${id}`);
  const atDesk = `/backoffice/complaints/photos/${photoIds[0]}`;
  const housemate = await addComplainant(server, asha.meter);
  expect(refusalOf(await housemate.raise({ photoIds }))).toEqual([
    404,
    'PhotoNotFound',
  ]);
  expect((await server.backOffice('GET', atDesk)).status).toBe(404);

  expect((await asha.raise({ photoIds })).body.photoUrls).toEqual(paths);
  const readers = await Promise.all([
    asha.call('GET', paths[0]),
    server.backOffice('GET', atDesk),
    housemate.call('GET', paths[0]),
    server.call('GET', paths[0]),
  ]);
  expect(readers.map(reply => reply.status)).toEqual([200, 200, 404, 401]);
  expect(refusalOf(await asha.raise({ photoIds }))).toEqual([
    404,
    'PhotoNotFound',
  ]);
});

test('an unused upload expires after a day, and a used one stays', async () => {
  const [used, unused] = [
    await asha.upload(await jpegPhoto()),
    await asha.upload(await jpegPhoto()),
  ];
  const { body: complaint } = await asha.raise({ photoIds: [used.body.id] });
  server.clock.advance(DAY_MS);
  expect(refusalOf(await asha.raise({ photoIds: [unused.body.id] }))).toEqual([
    404,
    'PhotoNotFound',
  ]);
  await server.runSweeps();
  expect(
    (await asha.call('GET', `/complaint-photos/${unused.body.id}`)).status,
  ).toBe(404);
  expect((await asha.call('GET', complaint.photoUrls[0])).status).toBe(200);
  expect((await asha.call('GET', '/complaints')).body.items).toHaveLength(1);
});

test("uploads past the hour's limit are refused", async () => {
  for (let n = 0; n < 5; n++)
    await asha.upload(Buffer.from('not a photo at all'));
  expect(refusalOf(await asha.upload(await jpegPhoto()))).toEqual([
    429,
    'TooManyTries',
  ]);
});
