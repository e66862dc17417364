import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { hostMap, type Servers } from '../harness/addresses';
import { bundleFolder } from '../harness/bundles';

export const ORIGIN = 'http://localhost';

const TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
};

interface NativeSide {
  /** Runs before the app, each time that its page loads. */
  startPage(): string;
  answer(call: string): Promise<unknown>;
}

/** A proxy that is the browser's whole network: the app's files, the bridge, and this test's servers. */
export async function startNetwork(servers: Servers, native: NativeSide) {
  const proxy = createServer(async (request, response) => {
    const { host, origin, pathname, search } = new URL(request.url!, ORIGIN);
    const server = hostMap(servers).get(host);
    const file = join(bundleFolder('phone'), pathname);
    const send = (type: string, body: string | Buffer) =>
      response.setHeader('content-type', TYPES[type] ?? '').end(body);

    if (server) {
      const options = { method: request.method, headers: { ...request.headers, origin: 'capacitor://localhost' } };
      const onward = forward(`http://${server}${pathname}${search}`, options, (reply) => {
        reply.pipe(response.writeHead(reply.statusCode!, { ...reply.headers, 'access-control-allow-origin': ORIGIN }));
      });
      request.pipe(onward.on('error', () => response.destroy()));
    } else if (origin !== ORIGIN) response.destroy();
    else if (pathname === '/native') response.end(JSON.stringify(await native.answer(await text(request))));
    else if (pathname === '/native.js') send('.js', native.startPage());
    else if (pathname === '/') {
      send(
        '.html',
        readFileSync(`${file}index.html`, 'utf8').replace('<head>', '$&<script src="/native.js"></script>'),
      );
    } else if (existsSync(file)) send(extname(file), readFileSync(file));
    else response.writeHead(404).end();
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return {
    address: `127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    stop: () => proxy.close().closeAllConnections(),
  };
}
