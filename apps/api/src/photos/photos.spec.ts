import { readdirSync } from 'node:fs';
import { DAY_MS, MAX_PHOTO_BYTES } from '@casita/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestImage } from '../../test/test-photo';
import { createTestResident, startOccupiedUnit } from '../../test/test-resident';
import { getPhotoDirectory } from '../paths';

async function createPaddedJpeg(byteCount: number) {
  return Buffer.concat([await createTestImage().jpeg().toBuffer()], byteCount);
}

async function createTruncatedImage(format: 'jpeg' | 'png') {
  const bytes = await createTestImage(1200, 1200).toFormat(format).toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

describe('POST /photos', () => {
  async function storeRotatedGpsPhoto() {
    const { resident } = await startOccupiedUnit();
    const upload = await createTestImage(64, 32)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { body } = await resident.postPhoto(upload).expect(201);
    return sharp((await resident.http.get(body.url)).body).metadata();
  }

  it('stores a rotated JPEG upright', async () => {
    expect(await storeRotatedGpsPhoto()).toMatchObject({ width: 32, height: 64 });
  });

  it('removes the GPS position', async () => {
    expect((await storeRotatedGpsPhoto()).exif).toBeUndefined();
  });

  it.each([
    ['a PNG screenshot', () => createTestImage(1290, 2796).png().toBuffer()],
    ['a 48-megapixel JPEG', () => createTestImage(8064, 6048).jpeg().toBuffer()],
    ['a file of exactly 10 MB', () => createPaddedJpeg(MAX_PHOTO_BYTES)],
  ])('accepts %s', async (_description, createUpload) => {
    const { resident } = await startOccupiedUnit();

    expect((await resident.postPhoto(await createUpload())).status).toBe(201);
  });

  it.each([
    ['an 11 MB file', 413, 'photo_too_large', () => createPaddedJpeg(11 * 1024 * 1024)],
    [
      'a 65-megapixel image',
      413,
      'photo_too_large',
      () => createTestImage(8100, 8100).jpeg().toBuffer(),
    ],
    ['a GIF named .jpg', 415, 'photo_type_unsupported', () => createTestImage().gif().toBuffer()],
    ['a truncated JPEG', 415, 'photo_type_unsupported', () => createTruncatedImage('jpeg')],
    ['a truncated PNG', 415, 'photo_type_unsupported', () => createTruncatedImage('png')],
  ])('rejects %s with %i %s', async (_description, statusCode, code, createUpload) => {
    const { resident } = await startOccupiedUnit();

    expect((await resident.postPhoto(await createUpload())).body).toMatchObject({
      statusCode,
      code,
    });
  });

  it('returns 400 without a file', async () => {
    const { resident } = await startOccupiedUnit();

    expect((await resident.http.post('/photos')).body.code).toBe('validation_failed');
  });
});

describe('attaching photos', () => {
  it('rejects a fourth photo', async () => {
    const { resident } = await startOccupiedUnit();
    const photoUrls = await Promise.all(Array.from({ length: 4 }, () => resident.uploadPhoto()));

    const response = await resident.postTicket({ photoUrls });

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('photoUrls'),
    });
  });

  it("rejects another resident's photo", async () => {
    const { api, unit, resident } = await startOccupiedUnit();
    const roommate = await createTestResident(api, unit);

    const response = await resident.postTicket({ photoUrls: [await roommate.uploadPhoto()] });

    expect(response.body.code).toBe('photo_unknown');
  });

  it('exempts a photo from pruning', async () => {
    const { api, resident } = await startOccupiedUnit();
    await resident.uploadPhoto();
    const attachedUrl = await resident.uploadPhoto();
    await resident.postTicket({ photoUrls: [attachedUrl] });

    await api.advanceTime(DAY_MS + 1);

    const photoDirectory = getPhotoDirectory(api.simulators.environment.DATA_DIRECTORY);
    await expect
      .poll(() => readdirSync(photoDirectory).map((id) => `/photos/${id}`))
      .toEqual([attachedUrl]);
  });

  it('lets the platform read the photo', async () => {
    const { api, resident } = await startOccupiedUnit();
    const photoUrl = await resident.uploadPhoto();
    await resident.postTicket({ photoUrls: [photoUrl] }).expect(201);

    const response = await api.platform.get(`/platform${photoUrl}`).expect(200);

    expect((await sharp(response.body).metadata()).format).toBe('jpeg');
  });
});
