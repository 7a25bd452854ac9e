import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { client, TIMEOUT_MS } from './client';

// The server can't read HEIC, and the picker's defaults pass it through untouched. iOS converts it
// to JPEG when asked for the compatible representation, and Android at any quality below 1.
const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  preferredAssetRepresentationMode: Representation.Compatible,
  quality: 0.7,
};

const SLOWEST_BYTES_PER_MS = 32; // 256 kbit/s
const LONGEST_MS = 120000; // after which the server gives up on a request

/** The usual time for an answer, on top of the time that the bytes take on a poor connection. */
const timeLimitFor = (bytes) =>
  Math.min(TIMEOUT_MS + Math.ceil((bytes || Infinity) / SLOWEST_BYTES_PER_MS), LONGEST_MS);

/** Opens the system's photo picker, which needs no permission. Resolves to null if cancelled. */
export async function pickPicture() {
  const { assets } = await launchImageLibraryAsync(PICKER_OPTIONS);
  return assets?.[0] ?? null;
}

/** Uploads what pickPicture gave, and resolves to its `imageKey`. */
export async function uploadPicture({ file, uri, fileSize }) {
  const form = new FormData();
  // A browser gives a File. A phone streams from `uri`, and Android insists on a type, although
  // the server goes by the bytes.
  form.append('file', file ?? { uri, name: 'picture', type: 'application/octet-stream' });
  const { data } = await client.post('/media', form, { timeout: timeLimitFor(fileSize) });
  return data.imageKey;
}
