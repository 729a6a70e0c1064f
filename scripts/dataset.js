// The `sunny-terraces` command, run from the checkout's sources.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { bundleCli } from './bundleCli.js';
import { inRoot } from './root.js';

process.env.SUNNY_DATA_DIR ||= inRoot('.data');
await import(pathToFileURL(path.join(await bundleCli(), 'main.js')).href);
