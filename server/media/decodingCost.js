// What sharp's decoders hold at once. Measured, and for JPEG two bytes a sample.
const BYTES_PER_PIXEL = { gif: 4.5, webp: 4, heif: 18 };
const PNG_ROWS_HELD = 1500;

function jpegSamplesPerPixel({ channels, chromaSubsampling }) {
  if (channels !== 3) return channels;
  // sharp reports 4:2:2 as 4:2:0 too, and that takes a third more.
  return chromaSubsampling === '4:2:0' ? 1.5 : 3;
}

/**
 * About how many bytes it takes to decode a picture, from sharp's metadata. An ordinary JPEG is
 * shrunk as it is read and an ordinary PNG is read in strips. Everything else is unpacked whole.
 */
export function decodingBytes(metadata) {
  const { format, width, height, channels, depth, isProgressive } = metadata;
  if (format === 'jpeg') {
    return isProgressive ? width * height * 2 * jpegSamplesPerPixel(metadata) : 0;
  }
  if (format === 'png') {
    const rows = isProgressive ? height : Math.min(height, PNG_ROWS_HELD);
    return width * rows * channels * (depth === 'ushort' ? 2 : 1);
  }
  return width * height * BYTES_PER_PIXEL[format];
}
