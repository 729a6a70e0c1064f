import { access, constants, mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileError } from '../fileError';
import type { SourceFile } from '../sources/listSourceFiles';

/** Refuses an output that cannot be written, or must not be, before minutes go into the build. */
export async function checkOutput(out: string, files: readonly SourceFile[]): Promise<void> {
  try {
    if (files.some((file) => path.resolve(file.path) === path.resolve(out))) {
      throw new Error('it is one of the sources');
    }
    await mkdir(path.dirname(out), { recursive: true });
    await access(path.dirname(out), constants.W_OK);
    const existing = await stat(out).catch(() => undefined);
    if (existing?.isDirectory()) throw new Error('it is a folder, and a dataset is one file');
  } catch (error) {
    throw fileError('write', out, error);
  }
}
