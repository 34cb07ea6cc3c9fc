import { getAdapter } from 'axios';

import type { ApiTransport } from '@/core/services';

export function createApiTransport(serverUrl: string): ApiTransport {
  return {
    serverUrl: new URL(serverUrl).origin,
    // XHR reports upload progress and accepts `{ uri, name, type }` parts, on which Expo's global fetch throws.
    adapter: getAdapter('xhr'),
    createSocket: (url) => new WebSocket(url),
  };
}
