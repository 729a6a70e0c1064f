import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import { version } from '../../package.json';
import { listSourceFiles } from '../sources/listSourceFiles';
import { creditsFileIn } from '../sources/readCredits';

/** Changes when a source file is added, removed or written, and with each release of the builder. */
export async function fingerprintSources(folder: string): Promise<string> {
  const { files } = await listSourceFiles(folder);
  const stamps = [...files.map((file) => file.path), creditsFileIn(folder)].map((file) => {
    const stats = statSync(file, { throwIfNoEntry: false });
    return [file, stats?.size, stats?.mtimeMs];
  });
  return hash('sha256', JSON.stringify([version, stamps])).slice(0, 16);
}
