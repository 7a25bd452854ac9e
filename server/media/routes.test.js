import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { assertRefused } from '../testing/assertions.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(server.close);
const editor = await server.signUpEditor();

const picture = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

function upload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return editor.post('/media', form);
}

async function download(path, from = server) {
  const response = await fetch(`${from.url}/media/${path}`);
  const image = sharp(await response.arrayBuffer());
  return { headers: response.headers, image, ...(await image.metadata()) };
}

test('a phone photo is turned upright, resized and stripped of its location', async () => {
  const photo = await picture(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const { imageKey } = (await upload(photo)).body;
  const full = await download(imageKey);
  assert.deepEqual(
    [full.width, full.height, full.exif, full.orientation],
    [1200, 1600, undefined, undefined],
  );
  assert.equal(full.headers.get('content-type'), 'image/jpeg');
  assert.match(full.headers.get('cache-control'), /immutable/);
  assert.equal((await download(`${imageKey}?size=thumb`)).width, 360);
});

test('a second server serves it, a recipe can use it, and a retry gives the same key', async () => {
  const bytes = await picture(30, 20, 'blue').png().toBuffer();
  const { imageKey } = (await upload(bytes)).body;
  assert.equal((await download(imageKey, await server.startTwin())).width, 30);
  assert.equal((await server.publishRecipe({ imageKey })).imageKey, imageKey);
  assert.equal((await upload(bytes)).body.imageKey, imageKey);
});

test('other formats are read by their content, and transparency becomes white', async () => {
  for (const format of ['png', 'webp', 'avif', 'gif']) {
    const { body } = await upload(await picture(32, 32, '#0000').toFormat(format).toBuffer());
    const [red] = await (await download(body.imageKey)).image.raw().toBuffer();
    assert.ok(red > 250, format);
  }
});

test('what is not a whole picture is refused with a reason', async () => {
  const noisy = sharp({
    create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian' } },
  });
  const cases = [
    ['just words', /isn't a JPEG/],
    ['', /isn't a JPEG/],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /isn't a JPEG/],
    [(await noisy.jpeg().toBuffer()).subarray(0, 3000), /damaged/],
  ];
  for (const [bytes, message] of cases)
    assertRefused(await upload(bytes), 415, 'unsupported_picture', message);
  assertRefused(
    await editor.post('/media', new FormData()),
    400,
    'invalid_input',
    /Choose a picture/,
  );
  assertRefused(await editor.post('/media', {}), 400, 'invalid_input', /Choose a picture/);
  assertRefused(await editor.get('/media/unknown'), 404, 'not_found');
});

test('a picture that must be unpacked whole is refused past a size that phones keep within', async () => {
  const progressive = (width, height, options) =>
    picture(width, height)
      .jpeg({ progressive: true, ...options })
      .toBuffer();
  const tooCostly = await Promise.all([
    progressive(7000, 5000),
    progressive(5000, 3500, { chromaSubsampling: '4:4:4' }),
    picture(5100, 5000).png({ progressive: true }).toBuffer(),
    picture(17000, 1500).png().toBuffer(),
    picture(5100, 5000).webp({ effort: 0 }).toBuffer(),
    picture(2800, 2000).avif({ effort: 0 }).toBuffer(),
  ]);
  for (const reply of await Promise.all(tooCostly.map(upload))) {
    assertRefused(reply, 413, 'too_large', /ordinary JPEG/);
  }

  const fromPhones = await Promise.all([
    progressive(5712, 4284),
    picture(8160, 6120).jpeg({ optimiseCoding: false }).toBuffer(),
    picture(4032, 3024).png().toBuffer(),
  ]);
  for (const reply of await Promise.all(fromPhones.map(upload))) assert.equal(reply.status, 201);
});

test('too many bytes or pixels are refused with the limit', async () => {
  assertRefused(await upload(Buffer.alloc(20 * 1024 * 1024 + 1)), 413, 'too_large', /20 MB/);

  // A small PNG whose header claims 20,000 × 20,000 pixels.
  const png = await picture(8, 8).png().toBuffer();
  png.writeUInt32BE(20000, 16);
  png.writeUInt32BE(20000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  assertRefused(await upload(png), 413, 'too_large', /120 megapixels/);
});
