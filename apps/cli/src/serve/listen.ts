import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { UserError } from '../UserError';

/** Starts a server and returns its address. */
export async function listen(app: RequestListener, host: string, port: number): Promise<string> {
  const server = createServer(app).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new UserError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or choose another with PORT or --port.`
        : `Cannot listen on ${host}, port ${port}: ${message}`,
    );
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}/`;
}
