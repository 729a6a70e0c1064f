import type { Bbox } from '@sunny/terraces';
import type { Place } from '../types/place';
import { getJson } from './getJson';
import { MAX_PLACES, readPlaces } from './readPlaces';

const TIMEOUT_MS = 5000;

interface Search {
  url: string;
  text: string;
  /** Ranks the results on the device. It is not sent. */
  covered: Bbox;
  signal: AbortSignal;
}

/** Asks Photon, with the typed text and nothing else. Any failure finds no place. */
export async function searchPlaces({ url, text, covered, signal }: Search): Promise<Place[]> {
  const params = { q: text, limit: MAX_PLACES };
  const reply = await getJson(url, { params, timeoutMs: TIMEOUT_MS, signal });
  return reply.ok ? readPlaces(reply.body, covered) : [];
}
