import { stripVTControlCharacters } from 'node:util';
import { currentTime } from '../../clock';
import type { Service } from './describeServices';
import type { Reply } from './send';
import { ServiceFailure } from './ServiceFailure';

/** Overpass asks for at least this after a 429. */
const RATE_LIMIT_WAIT_MS = 30_000;

/** The JSON of a good reply. Throws a ServiceFailure for any other. */
export function jsonOf(service: Service, { status, body, retryAfter }: Reply): unknown {
  if (status !== 200) {
    const hint = (status === 401 || status === 403) && service.refusalHint;
    throw new ServiceFailure(`answered ${status}: ${gistOf(body)}${hint ? `. ${hint}` : ''}`, {
      isPassing: status === 408 || status === 429 || status >= 500,
      waitMs: Math.max(retryAfterMs(retryAfter), status === 429 ? RATE_LIMIT_WAIT_MS : 0),
    });
  }
  try {
    return JSON.parse(body);
  } catch {
    const what = /^\s*[{[]/.test(body) ? 'cut-off or damaged JSON' : `no JSON: ${gistOf(body)}`;
    throw new ServiceFailure(`sent ${what}`, { isPassing: true });
  }
}

/** The words of an HTML or XML error, as one short line that is safe to print. */
export function gistOf(body: string): string {
  const words = stripVTControlCharacters(body.slice(0, 4000))
    .replace(/<[^>]*>|\p{Cc}/gu, ' ')
    .replace(/\s+/g, ' ');
  return `"${words.trim().slice(0, 300)}"`;
}

/** The header holds either seconds or a date. */
function retryAfterMs(header = ''): number {
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - currentTime()) || 0;
}
