import sharp from 'sharp';

import { InvalidFieldError } from '../errors/request-error.ts';

/** Bounds the memory of one decode, whatever the size of the compressed file. */
const MAX_INPUT_MEGAPIXELS = 120;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** The first bytes of JPEG, PNG and WebP, in hex. sharp would also parse SVG, TIFF and more. */
const ACCEPTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH_BYTES = 12;

const REFUSAL_MESSAGE = `Choose a JPEG, PNG or WebP image of at most ${MAX_INPUT_MEGAPIXELS} megapixels.`;

export interface ImageOptions {
  /** `png` retains transparency. */
  readonly format: 'jpeg' | 'png';
  /** Upper bound of the longer side. A smaller image is not enlarged. */
  readonly maxSidePx: number;
}

/**
 * Re-encodes an uploaded image upright and without metadata (EXIF, GPS, XMP).
 * The content decides the type: anything but JPEG, PNG or WebP is refused with 422.
 */
export async function convertImage(
  content: Buffer,
  { format, maxSidePx }: ImageOptions
): Promise<Buffer> {
  const signature = content.toString('hex', 0, SIGNATURE_LENGTH_BYTES);
  if (!ACCEPTED_SIGNATURE.test(signature)) {
    throw new InvalidFieldError('file', REFUSAL_MESSAGE);
  }
  try {
    return await sharp(content, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_MEGAPIXELS * PIXELS_PER_MEGAPIXEL,
    })
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .toFormat(format)
      .toBuffer();
  } catch {
    throw new InvalidFieldError('file', REFUSAL_MESSAGE);
  }
}
