import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/** Waits until a starting `serve` prints its address. */
export async function addressOf(stdout: Readable) {
  for await (const line of createInterface(stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) return url;
  }
  throw new Error('The server stopped before it printed its address.');
}
