import type { HttpMethod } from '@/core/api';
import type { User } from '@/core/auth';
import type { ApiTransport } from '@/core/services';
import type { SyncNotification } from '@/core/sync';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { FakeSocket } from './fake-socket';
import { RecordTable, type RecordSet } from './record-table';
import {
  createErrorResponse,
  matchPattern,
  type FakeRequest,
  type FakeResponse,
  type FakeRoute,
} from './route';
import { ROUTES } from './routes';

/** An in-memory server for one user. It stores records, and repeats no rule beyond the main calls. */
export class FakeApi {
  readonly records = new RecordTable(() => this.signalChange());
  /** Every request that got through, oldest first. */
  readonly requests: FakeRequest[] = [];
  /** `POST /sync` returns these until they are acknowledged. */
  notifications: SyncNotification[] = [];
  /** Uploaded files, by the API path that serves them. */
  readonly files = new Map<string, Blob>();
  isReachable = true;

  readonly transport: ApiTransport = {
    serverUrl: 'http://api-fake.invalid',
    adapter: (config) => this.respond(config),
    createSocket: () => {
      this.socket = new FakeSocket(this.isReachable);
      return this.socket as unknown as WebSocket;
    },
  };

  private routes = ROUTES;
  private socket: FakeSocket | null = null;

  constructor(
    public user: User,
    records: RecordSet = {},
  ) {
    this.records.put(records);
  }

  /** Takes precedence over the built-in routes. Returns the function that removes the route again. */
  addRoute(method: HttpMethod, pattern: string, handle: FakeRoute['handle']): () => void {
    const route = { method, pattern, handle };
    this.routes = [route, ...this.routes];
    return () => {
      this.routes = this.routes.filter((candidate) => candidate !== route);
    };
  }

  signalChange(): void {
    if (this.isReachable) {
      this.socket?.signalChange();
    }
  }

  private async respond(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) {
      throw new AxiosError('The API fake has isReachable=false', AxiosError.ERR_NETWORK, config);
    }
    const request: FakeRequest = {
      method: config.method as HttpMethod,
      path: config.url ?? '',
      query: config.params ?? {},
      body: parseBody(config.data),
      idempotencyKey: config.headers['Idempotency-Key'],
    };
    this.requests.push(request);
    const aborted = new Promise<never>((_resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new AxiosError('The request was aborted')));
    });
    const {
      status,
      data = null,
      headers = {},
    } = await Promise.race([this.dispatchRequest(request), aborted]);
    const response = { status, statusText: '', headers, config, data: JSON.stringify(data) };
    if (status >= 400) {
      throw new AxiosError(`The API fake responded with status=${status}`, undefined, config, null, response);
    }
    return response;
  }

  private dispatchRequest(request: FakeRequest): FakeResponse | Promise<FakeResponse> {
    for (const { method, pattern, handle } of this.routes) {
      const params = method === request.method && matchPattern(pattern, request.path);
      if (params) {
        return handle({ ...request, api: this, getParam: (name) => params[name] ?? '' });
      }
    }
    return createErrorResponse(404, 'not_found');
  }
}

function parseBody(data: unknown): Record<string, unknown> {
  if (data instanceof FormData) {
    return Object.fromEntries(data as unknown as Iterable<[string, unknown]>);
  }
  return typeof data === 'string' ? JSON.parse(data) : {};
}
