import { formatDuration } from '@sunny/sun';
import pRetry from 'p-retry';
import type { Progress } from '../../Progress';
import { UserError } from '../../UserError';
import type { DailyAllowance } from '../folder/DailyAllowance';
import type { Service } from './describeServices';
import { followLink } from './followLink';
import { jsonOf } from './jsonOf';
import { send, type Reply, type Request } from './send';
import { ServiceFailure } from './ServiceFailure';

export type Wait = (ms: number) => Promise<unknown>;

export interface Traffic {
  requests: number;
  bytes: number;
}

const RETRIES = 5;
const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 15 * 60_000;
const MAX_REDIRECTS = 3;

/** Asks the services politely. Callers await each reply, so one request runs at a time. */
export class ServiceClient {
  readonly traffic = new Map<string, Traffic>();

  constructor(
    private readonly allowance: DailyAllowance,
    private readonly progress: Progress,
    private readonly wait: Wait,
  ) {}

  /** `read` checks the reply. A passing ServiceFailure from it is retried like a server error. */
  async ask<Result>(
    service: Service,
    request: Request,
    read: (json: unknown) => Result,
  ): Promise<Result> {
    const attempt = async () => read(jsonOf(service, await this.fetch(service, request)));
    try {
      return await pRetry(attempt, {
        retries: RETRIES,
        minTimeout: 0,
        shouldRetry: ({ error, retriesConsumed }) => this.backOff(service, error, retriesConsumed),
      });
    } catch (error) {
      if (!(error instanceof ServiceFailure)) throw error;
      throw new UserError(
        `${service.name} ${error.message}. Run the same command again to go on from here.`,
        { cause: error },
      );
    }
  }

  private async fetch(service: Service, request: Request, redirects = 0): Promise<Reply> {
    const traffic = this.traffic.get(service.name);
    if (service.isRationed) this.allowance.check();
    if (traffic) await this.wait(service.pauseMs);

    const reply = await send(service, request);
    const bytes = Buffer.byteLength(reply.body);
    this.traffic.set(service.name, {
      requests: (traffic?.requests ?? 0) + 1,
      bytes: (traffic?.bytes ?? 0) + bytes,
    });
    if (service.isRationed) await this.allowance.spend(bytes);

    const isRedirect = reply.status >= 300 && reply.status < 400;
    if (!isRedirect || !reply.location || redirects === MAX_REDIRECTS) return reply;
    const url = followLink(service, request.url, reply.location);
    return this.fetch(service, { ...request, url }, redirects + 1);
  }

  /** Waits before the next attempt, or says that there is to be none. */
  private async backOff(service: Service, error: Error, retriesSoFar: number): Promise<boolean> {
    if (!(error instanceof ServiceFailure) || !error.outlook.isPassing) return false;
    const { isUnreachable, waitMs: askedMs = 0 } = error.outlook;
    if (isUnreachable && this.traffic.size === 0) {
      throw new UserError(`${service.name} ${error.message}. Is there a network connection?`);
    }
    if (askedMs > LONGEST_WAIT_MS) {
      const duration = formatDuration(Math.ceil(askedMs / 60_000));
      throw new ServiceFailure(`${error.message}, and asks to be left alone for ${duration}`);
    }
    const waitMs = Math.max(askedMs, FIRST_WAIT_MS * 2 ** retriesSoFar);
    const seconds = Math.ceil(waitMs / 1000);
    this.progress.note(`${service.name} ${error.message}. Trying again in ${seconds} s.`);
    await this.wait(waitMs);
    return true;
  }
}
