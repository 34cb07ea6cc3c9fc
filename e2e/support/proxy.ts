import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';

import { APP_EXPORT_DIRECTORY } from './app-export';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

export interface ProxyOptions {
  port: number;
  apiPort: number;
  socketPort: number;
  /** Added to each API request, as a production proxy adds X-Forwarded-Proto. */
  headers?: Record<string, string>;
}

export interface Proxy {
  stop: () => void;
}

function sendAppFile(request: http.IncomingMessage, response: http.ServerResponse): void {
  const requestedPath = path.join(APP_EXPORT_DIRECTORY, new URL(request.url!, 'http://localhost').pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(APP_EXPORT_DIRECTORY, 'index.html');
  response.writeHead(200, {
    'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    'Cache-Control': 'max-age=3600',
  });
  createReadStream(filePath).pipe(response);
}

/** Serves the exported app, /api and /ws on one origin. A stopped server shows as a dropped connection. */
export async function startProxy(options: ProxyOptions): Promise<Proxy> {
  const server = http.createServer((request, response) => {
    if (!request.url?.startsWith('/api/')) {
      return sendAppFile(request, response);
    }
    const upstreamRequest = http.request({
      host: '127.0.0.1',
      port: options.apiPort,
      method: request.method,
      path: request.url,
      headers: { ...request.headers, ...options.headers },
      agent: false,
    });
    upstreamRequest.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => {});
    });
    upstreamRequest.on('error', () => response.destroy());
    request.pipe(upstreamRequest);
  });

  server.on('upgrade', (request, socket) => {
    const upstream = net.connect(options.socketPort, '127.0.0.1').setNoDelay();
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });

  await once(server.listen(options.port, '127.0.0.1'), 'listening');
  return { stop: () => server.close().closeAllConnections() };
}
