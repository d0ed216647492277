import { ApiError } from '../common/api-error';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_STORED_EDGE_PX = 3072;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

/** Checked before decoding, so that an upload never reaches any other image decoder. */
function hasSupportedSignature(bytes: Buffer): boolean {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    bytes.subarray(0, signature.length).equals(signature),
  );
}

function throwDecodeError(): never {
  throw new ApiError('photo_type_unsupported', 'photo: the image is truncated or corrupt');
}

/** Re-encodes an upload upright and without metadata, such as its GPS position. */
export async function sanitizePhoto(
  upload: Buffer,
): Promise<{ bytes: Buffer; contentType: string }> {
  if (!hasSupportedSignature(upload)) {
    throw new ApiError('photo_type_unsupported', 'photo: must be a JPEG or PNG image');
  }
  // Loaded on first use, to keep idle memory low.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(throwDecodeError);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `photo: must have at most ${MAX_INPUT_PIXELS} pixels, received ${width}x${height}`,
    );
  }
  const { data, info } = await image
    .autoOrient()
    .resize(MAX_STORED_EDGE_PX, MAX_STORED_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  return { bytes: data, contentType: `image/${info.format}` };
}
