import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web build on localhost. Port 0 selects a free port. */
export async function startStaticServer(directory: string, port = 0) {
  const server = http.createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(port, 'localhost'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type StaticServer = Awaited<ReturnType<typeof startStaticServer>>;
