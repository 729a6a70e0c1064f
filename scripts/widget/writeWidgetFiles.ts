import type { PackedDataset } from '@sunny/terraces';
import { cellFilesOf, textFiles } from '@sunny/widget';
import { buildSync } from 'esbuild';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SCRIPT = new URL('../../packages/widget/src/script.ts', import.meta.url);

/** Replaces `folder` with all that the iOS widget reads: its script, its texts and its cells. */
export function writeWidgetFiles(packed: PackedDataset, folder: string): void {
  const files = { ...cellFilesOf(packed), ...textFiles() };
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  buildSync({
    entryPoints: [fileURLToPath(SCRIPT)],
    outfile: join(folder, 'script.js'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'ios16.4',
  });
}
