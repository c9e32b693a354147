import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface PreviewServer {
  origin: string;
  stop(): void;
}

/** Serves the exported preview on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const directory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
  const server = createServer(sirv(directory, { dotfiles: true, etag: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
