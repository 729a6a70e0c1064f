import { statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { fileError } from './fileError';

/** Makes the folder, then replaces the file in one step, so a failure leaves the old one whole. */
export async function writeWhole(file: string, content: string | Buffer): Promise<void> {
  try {
    // Replacing would remove a pipe or a device rather than write to it.
    if (statSync(file, { throwIfNoEntry: false })?.isFile() === false) {
      throw new Error('it exists and is not a regular file');
    }
    await mkdir(path.dirname(file), { recursive: true });
    await writeFileAtomic(file, content);
  } catch (error) {
    throw fileError('write', file, error);
  }
}
