import sharp from 'sharp';
import { ApiError } from '../errors.js';

export const PICTURE_TYPE = 'image/jpeg';

const MAX_MEGAPIXELS = 120;
const FULL_SIDE = 1600;
// Fills the 120 × 96 point picture of a recipe card on a 3× screen.
const THUMB = { width: 360, height: 288 };

// SVG is left out on purpose: it is a document, not a photo.
const READABLE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

const refuse = (message) => new ApiError(415, 'unsupported_picture', message);
const notAPicture = () => refuse("That file isn't a JPEG, PNG, WebP, AVIF or GIF picture");

async function assertReadable(bytes) {
  if (bytes.length === 0) throw notAPicture();
  const { format, compression, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));

  if (!READABLE_FORMATS.includes(format)) throw notAPicture();
  // The app's picker hands iPhone photos over as JPEG; sharp has no decoder for them as shot.
  if (compression === 'hevc') throw refuse("HEIC photos can't be read. Save it as a JPEG first.");
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(413, 'too_large', `A picture can have at most ${MAX_MEGAPIXELS} megapixels`);
  }
}

/** `{full, thumb}` as upright JPEGs. Re-encoding leaves all metadata behind, location included. */
export async function preparePicture(bytes) {
  await assertReadable(bytes);
  try {
    // Some phones write JPEGs that decode with harmless warnings.
    const full = await sharp(bytes, { autoOrient: true, failOn: 'error' })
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
