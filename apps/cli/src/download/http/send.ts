import { isLoopback } from '@sunny/settings';
import axios, { isAxiosError } from 'axios';
import cliPackage from '../../../package.json';
import type { Service } from './describeServices';
import { ServiceFailure } from './ServiceFailure';

export interface Request {
  url: string;
  /** Makes it a form-encoded POST. */
  form?: Record<string, string>;
}

export interface Reply {
  status: number;
  body: string;
  location?: string;
  retryAfter?: string;
}

// Overpass refuses a missing or stock User-Agent.
const USER_AGENT = `sunny-terraces/${cliPackage.version} (Sunny Terrace Finder dataset builder)`;
const MAX_REPLY_BYTES = 200e6;
const MAX_TRANSFER_MS = 300_000;
const UNREACHABLE = /^(ENOTFOUND|EAI_AGAIN|ENETUNREACH|EHOSTUNREACH|ECONNREFUSED|ETIMEDOUT)$/;

/** Makes one request, follows no redirect, and returns the reply whatever its status. */
export async function send(service: Service, { url, form }: Request): Promise<Reply> {
  try {
    const { status, data, headers } = await axios<string>(url, {
      method: form ? 'POST' : 'GET',
      data: form && new URLSearchParams(form),
      headers: { 'User-Agent': USER_AGENT, Accept: '*/*', ...service.headers },
      responseType: 'text',
      validateStatus: null,
      maxRedirects: 0,
      maxContentLength: MAX_REPLY_BYTES,
      timeout: service.silenceMs,
      signal: AbortSignal.timeout(service.silenceMs + MAX_TRANSFER_MS),
      transitional: { clarifyTimeoutError: true },
      // A proxy from the environment is an outside host.
      proxy: isLoopback(url) ? false : undefined,
    });
    return { status, body: data, location: headers.location, retryAfter: headers['retry-after'] };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const isUnreachable = UNREACHABLE.test(error.code ?? '');
    const what = isUnreachable ? 'cannot be reached' : 'broke off';
    throw new ServiceFailure(`${what} (${error.message || error.code})`, {
      isPassing: true,
      isUnreachable,
    });
  }
}
