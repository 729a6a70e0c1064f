import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Call it outside a test. The folder is removed when the file's tests are over. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'sunny-native-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
