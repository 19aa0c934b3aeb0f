import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

import sirv from 'sirv';

function proxyRequest(request, response, targetUrl) {
  const { method, headers } = request;
  const upstream = sendRequest(targetUrl, { method, headers, agent: false }, (reply) =>
    reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
  );
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  request.pipe(upstream);
}

/** Serves the exported app, and proxies `/api` and `/mailbox` to `proxyTargets` once they are set. */
export async function startAppServer() {
  const serveStatic = sirv('dev/dist', { single: true, dotfiles: true });
  const server = createServer((request, response) => {
    const [, prefix, path] = /^\/(api|mailbox)(\/.*)$/.exec(request.url) ?? [];
    if (!prefix) return serveStatic(request, response);
    const target = appServer.proxyTargets[prefix];
    return target ? proxyRequest(request, response, target + path) : response.writeHead(503).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const appServer = {
    url: `http://127.0.0.1:${server.address().port}`,
    proxyTargets: {},
    close: () => server.close(),
  };
  return appServer;
}
