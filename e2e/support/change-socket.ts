import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { ApiClient } from './api-client';

/** Opens /ws as the user of `api`, and returns once the server has subscribed it. */
export async function openChangeSocket(socketUrl: string, api: ApiClient): Promise<WebSocket> {
  const socket = new WebSocket(socketUrl);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: api.token }));
  await once(socket, 'message');
  return socket;
}
