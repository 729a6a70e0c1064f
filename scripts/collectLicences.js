import fs from 'node:fs';
import { inRoot } from './root.js';

/** The licence texts of the production dependencies, which cover all that the bundles contain. */
export function collectLicences() {
  /** @type {{ packages: Record<string, { dev?: boolean }> }} */
  const { packages } = JSON.parse(fs.readFileSync(inRoot('package-lock.json'), 'utf8'));
  /** @type {Map<string, string[]>} */
  const usersByText = new Map();
  for (const [folder, { dev }] of Object.entries(packages)) {
    const [, name] = /.*node_modules\/(.+)/.exec(folder) ?? [];
    if (dev || !name || !fs.existsSync(inRoot(folder))) continue;
    for (const entry of fs.readdirSync(inRoot(folder), { withFileTypes: true })) {
      if (!entry.isFile() || !/^(licen[cs]e|copying|notice)/i.test(entry.name)) continue;
      const text = fs.readFileSync(inRoot(folder, entry.name), 'utf8').trim();
      usersByText.set(text, [...(usersByText.get(text) ?? []), name]);
    }
  }
  return [...usersByText].map(([text, names]) => `== ${names.join(', ')}\n\n${text}\n`).join('\n');
}
