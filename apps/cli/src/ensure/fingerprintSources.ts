import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { listSourceFiles } from '../sources/listSourceFiles';

/** Changes when a source file is added, removed or written, and with each release of the builder. */
export async function fingerprintSources(folder: string): Promise<string> {
  const { files } = await listSourceFiles(folder);
  const stamps = [...files.map((file) => file.path), path.join(folder, 'sources.json')].map(
    (file) => {
      const stats = statSync(file, { throwIfNoEntry: false });
      return [file, stats?.size, stats?.mtimeMs];
    },
  );
  return hash('sha256', JSON.stringify([version, stamps])).slice(0, 16);
}
