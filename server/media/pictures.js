import sharp from 'sharp';
import { ApiError } from '../errors.js';
import { decodingBytes } from './decodingCost.js';

const MAX_MEGAPIXELS = 120;
// Enough for a progressive JPEG of 33 megapixels.
const MAX_DECODING_BYTES = 100_000_000;
const FULL_SIDE = 1600;
// Fills the 120 × 96 point picture of a recipe card on a 3× screen.
const THUMB = { width: 360, height: 288 };

// SVG is left out on purpose: it is a document, not a photo.
const READABLE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

const refuse = (message) => new ApiError(415, 'unsupported_picture', message);
const notAPicture = () => refuse("That file isn't a JPEG, PNG, WebP, AVIF or GIF picture");

async function assertReadable(source) {
  const metadata = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  const { format, compression, width, height } = metadata;

  if (!READABLE_FORMATS.includes(format)) throw notAPicture();
  // The app's picker hands iPhone photos over as JPEG; sharp has no decoder for them as shot.
  if (compression === 'hevc') throw refuse("HEIC photos can't be read. Save it as a JPEG first.");
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(413, 'too_large', `A picture can have at most ${MAX_MEGAPIXELS} megapixels`);
  }
  if (decodingBytes(metadata) > MAX_DECODING_BYTES) {
    const kind = `${metadata.isProgressive ? 'progressive ' : ''}${format === 'heif' ? 'AVIF' : format.toUpperCase()}`;
    const message = `That is too large for a picture saved as ${kind}. Make it smaller, or save it as an ordinary JPEG.`;
    throw new ApiError(413, 'too_large', message);
  }
}

/**
 * `{full, thumb}` as upright JPEGs, from a path or bytes. Re-encoding leaves all metadata behind,
 * location included.
 */
export async function preparePicture(source) {
  await assertReadable(source);
  try {
    // Some phones write JPEGs that decode with harmless warnings.
    const full = await sharp(source, { autoOrient: true, failOn: 'error' })
      .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#fff' })
      .jpeg({ quality: 85 })
      .toBuffer();
    const thumb = await sharp(full)
      .resize({ ...THUMB, fit: 'outside', withoutEnlargement: true })
      .jpeg({ quality: 82 })
      .toBuffer();
    return { full, thumb };
  } catch {
    throw refuse('That picture is damaged or incomplete. Choose another.');
  }
}
