import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { fileError } from '../fileError';
import { MAX_FILE_BYTES } from './limits';

/** Large enough to keep the trips to zlib's thread few, small enough to be collected young. */
const CHUNK_BYTES = 1 << 17;

/** A UTF-8 file's text in chunks, without its byte order mark. `onRead` counts bytes on disk. */
export async function* readText(
  file: string,
  onRead: (bytes: number) => void,
): AsyncGenerator<string> {
  const disk = createReadStream(file).on('data', (chunk) => onRead(chunk.length));
  const inflate = /\.gz$/i.test(file)
    ? createGunzip({ chunkSize: CHUNK_BYTES })
    : new PassThrough();
  // A failure of either stream reaches the loop below.
  const chunks: AsyncIterable<Buffer> = pipeline(disk, inflate, () => {});
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let totalBytes = 0;
  try {
    for await (const chunk of chunks) {
      totalBytes += chunk.length;
      if (totalBytes > MAX_FILE_BYTES) throw new Error(`it holds over ${MAX_FILE_BYTES / 1e9} GB`);
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    // zlib's error numbers are not the system's, so its own words are passed on.
    const { code, message } = error as NodeJS.ErrnoException;
    const cause = code?.startsWith('Z_') ? new Error(`damaged gzip (${message})`) : error;
    throw fileError('read', file, cause);
  }
}
