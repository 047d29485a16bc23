import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MIB } from '@cadran/common/limits.js';
import decode from 'heic-decode';
import sharp from 'sharp';
import { applyMasks, locationMasks } from '../../src/services/uploads/locationTags.js';
import { portrait, PORTRAIT_HEIC, tellsLocation } from '../support/photos.js';
import { fc } from '../support/properties.js';

const CHUNK = 7;

async function asSent(original) {
  const masks = await locationMasks(
    async (at, length) => Buffer.copyBytesFrom(original, at, length),
    original.length,
  );
  const bytes = Buffer.from(original);
  for (let at = 0; at < bytes.length; at += CHUNK) applyMasks(bytes.subarray(at, at + CHUNK), at, masks);
  return bytes;
}

const photos = { heic: PORTRAIT_HEIC };
for (const format of ['jpeg', 'png', 'webp', 'avif', 'tiff']) photos[format] = await portrait({ format });

for (const [format, original] of Object.entries(photos)) {
  test(`a ${format} photo loses its location, and keeps its picture and rotation`, async () => {
    const sent = await asSent(original);
    assert.deepEqual([await tellsLocation(original), await tellsLocation(sent)], [true, false]);
    const pictureIn = (buffer) =>
      format === 'heic' ? decode({ buffer }) : sharp(buffer).autoOrient().raw().toBuffer();
    assert.deepEqual(await pictureIn(sent), await pictureIn(original));
  });
}

test('tags are found wherever they lie in a large file', async () => {
  const { jpeg } = photos;
  for (const mark of ['Exif', ':GPSLat', ':GPSLong']) {
    for (const shift of [2, 7, 9]) {
      const before = Buffer.concat([jpeg.subarray(0, 3)], MIB - jpeg.indexOf(mark) - shift);
      const sent = await asSent(Buffer.concat([before, jpeg]));
      assert.equal(await tellsLocation(sent.subarray(before.length)), false);
    }
  }
});

test('a file that only holds a photo, such as an archive, is left as it is', async () => {
  const archive = Buffer.concat([Buffer.from('PK'), photos.jpeg]);
  assert.deepEqual(await asSent(archive), archive);
});

test('a damaged photo can still be sent', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(photos)),
      fc.nat(2000),
      fc.array(fc.nat(2000)),
      async (photo, end, spots) => {
        const damaged = Buffer.from(photo.subarray(0, end));
        for (const spot of spots) damaged[spot] = 0xff;
        await assert.doesNotReject(asSent(damaged));
      },
    ),
  ));
