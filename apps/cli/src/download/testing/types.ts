import type { IncomingHttpHeaders } from 'node:http';

export type ServiceName = 'overpass' | 'buildings' | 'permits' | 'municipalities';

export interface Asked {
  service: ServiceName;
  url: URL;
  headers: IncomingHttpHeaders;
  /** Overpass's query. */
  query?: string;
}

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  /** Text is sent as it is, and anything else as JSON. */
  body: unknown;
  /** Drops the connection halfway through the body. */
  isBrokenOff?: boolean;
}

/** `pageLimit` caps a page below what was asked for, so that a small scene has several. */
export type StandIn = (asked: Asked, pageLimit: number) => Answer;
