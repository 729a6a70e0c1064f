import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { fileError } from '../fileError';
import { UserError } from '../UserError';
import { PAGE, SERVICE_WORKER, type Site } from './Site';

/** In the package, the exported app stands beside the command's folder. */
const PACKAGED_APP = fileURLToPath(new URL('../app', import.meta.url));

/** Reads the exported app's regular files. Links are not followed. */
export async function readWebApp(folder = PACKAGED_APP): Promise<Site> {
  const files = new Map<string, Buffer>();
  try {
    for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
      if (!entry.isFile()) continue;
      const file = path.join(entry.parentPath, entry.name);
      files.set(path.relative(folder, file).replaceAll(path.sep, '/'), await readFile(file));
    }
  } catch (error) {
    throw fileError('read', `the web app in ${folder}`, error);
  }
  if (!files.has(PAGE) || !files.has(SERVICE_WORKER)) {
    throw new UserError(`${folder} is not an export of the web app.`);
  }
  return files;
}
