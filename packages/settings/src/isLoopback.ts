import * as z from 'zod/mini';

const loopbackUrl = z.url({ hostname: /^(localhost|127(\.\d+){3}|\[::1\])$/ });

/** Whether a URL points at this machine. */
export const isLoopback = (url: string): boolean => loopbackUrl.safeParse(url).success;
