import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../errors.js';

const MAX_UPLOAD_MB = 20;
export const UPLOAD_LIMITS = { fileSize: MAX_UPLOAD_MB * 1024 * 1024, parts: 10, fieldSize: 1024 };

const tooLarge = () =>
  new ApiError(413, 'too_large', `Send one picture of at most ${MAX_UPLOAD_MB} MB`);

async function receive(request, file) {
  try {
    const { file: stream } = await request.file();
    await pipeline(stream, createWriteStream(file));
    if (stream.truncated) throw tooLarge();
  } catch (error) {
    const isOurDisk = ['open', 'write'].includes(error.syscall);
    if (error instanceof ApiError || isOurDisk) throw error;
    if (error.statusCode === 413) throw tooLarge();
    throw new ApiError(400, 'invalid_input', 'Choose a picture to upload');
  }
}

/** Runs `use(path)` on a request's one file, which waits on disk rather than in memory. */
export async function withUpload(request, use) {
  const folder = await mkdtemp(path.join(tmpdir(), 'recipe-grocery-upload-'));
  try {
    const file = path.join(folder, 'picture');
    await receive(request, file);
    return await use(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}
