// Fills dist/ with what the package ships: the command and the web app, without a dataset.
import fs from 'node:fs';
import { bundleCli } from './bundleCli.js';
import { collectLicences } from './collectLicences.js';
import { exportWebApp } from './exportWebApp.js';
import { inRoot } from './root.js';

// An install from a git URL runs `prepare` but not `prepack`, and `npm ci` in the checkout runs
// `prepare` too. npm sets this variable only when it is about to pack the folder.
if (process.env.npm_package_resolved) {
  const parts = { 'dist/cli': await bundleCli(), 'dist/app': await exportWebApp() };
  for (const [target, source] of Object.entries(parts)) {
    fs.rmSync(inRoot(target), { recursive: true, force: true });
    fs.cpSync(source, inRoot(target), { recursive: true });
  }
  fs.writeFileSync(inRoot('dist/third-party-licences.txt'), collectLicences());
}
