/** The files of a complete web app, by their address relative to the page. */
export type Site = ReadonlyMap<string, Buffer>;

export const PAGE = 'index.html';
export const SERVICE_WORKER = 'service-worker.js';

/** Whether the name holds a hash or a version, so that its content never changes. */
export const isImmutable = (name: string) => /^(static\/|maplibre-|dataset-)/.test(name);
