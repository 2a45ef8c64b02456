import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import which from 'which';

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--font-render-hinting=none',
  ],
};

/** Serves a static export on a free loopback port. */
export async function serve(directory: string) {
  const server = createServer(sirv(directory, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
