import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import type { RunningServer } from './devServer';

/** An empty page of the app's origin, on which tests write to localStorage. */
export const BLANK_PATH = '/blank';

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer(): Promise<RunningServer> {
  const serveFile = sirv('dev/.expo/preview', { single: true, dotfiles: true });
  const server = createServer((request, response) => {
    if (request.url === BLANK_PATH) response.end('<!doctype html>');
    else serveFile(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server[Symbol.asyncDispose](),
  };
}
