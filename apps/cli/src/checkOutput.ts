import { access, constants, mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileError } from './fileError';

/** Refuses an output that cannot be written, or must not be, before any work goes into it. */
export async function checkOutput(out: string, inputs: readonly string[]): Promise<void> {
  try {
    if (inputs.some((input) => path.resolve(input) === path.resolve(out))) {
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
