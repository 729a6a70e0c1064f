import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * An absolute path in the checkout.
 * @param {string[]} parts
 */
export const inRoot = (...parts) => path.resolve(ROOT, ...parts);
