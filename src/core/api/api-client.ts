import axios from 'axios';

import type { ApiTransport } from '@/core/services';

import { ApiError, toApiError } from './api-error';
import type { HttpMethod, RouteCaller } from './route-types';

const HTTP_METHODS: HttpMethod[] = ['get', 'post', 'put', 'patch', 'delete'];
const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: HttpMethod;
  /** Relative to `/api/v1`. */
  path: string;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `ratio` runs from 0 to 1. */
  onUploadProgress?: (ratio: number) => void;
}

/** Every call rejects with an `ApiError`. */
export interface ApiClient {
  get: RouteCaller<'get'>;
  post: RouteCaller<'post'>;
  put: RouteCaller<'put'>;
  patch: RouteCaller<'patch'>;
  delete: RouteCaller<'delete'>;
  /** For a route that is known only at run time. */
  sendRequest: <Response>(request: ApiRequest) => Promise<Response>;
  /** The arguments of `FileStore.downloadFile` for an API `path`. */
  getDownloadSource: (path: string) => { url: string; headers: Record<string, string> };
}

interface UntypedRouteOptions extends Pick<ApiRequest, 'query' | 'body' | 'signal'> {
  path?: Record<string, string>;
}

interface ApiClientOptions {
  transport: ApiTransport;
  getToken: () => string | null;
  /** Called for a 401 response to the token that is still current. */
  onUnauthorized: (error: ApiError) => void;
}

export function createApiClient({ transport, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  const baseUrl = `${transport.serverUrl}/api/v1`;
  const http = axios.create({ baseURL: baseUrl, adapter: transport.adapter });

  async function sendRequest<Response>(request: ApiRequest): Promise<Response> {
    const { method, path, query, body, headers, signal, onUploadProgress } = request;
    const token = getToken();
    const timeout = startTimeout(signal);
    try {
      const response = await http.request<Response>({
        method,
        url: path,
        params: query,
        data: body,
        headers: { ...getAuthorizationHeader(token), ...headers },
        signal: timeout.signal,
        onDownloadProgress: timeout.restart,
        onUploadProgress:
          onUploadProgress &&
          (({ progress }) => {
            timeout.restart();
            onUploadProgress(progress ?? 0);
          }),
      });
      return response.data;
    } catch (cause) {
      const error = timeout.signal.aborted
        ? new ApiError({ status: null, code: 'timeout' })
        : toApiError(cause);
      if (error.status === 401 && token !== null && token === getToken()) {
        onUnauthorized(error);
      }
      throw error;
    } finally {
      timeout.clear();
    }
  }

  const routeCallers = Object.fromEntries(
    HTTP_METHODS.map((method) => [
      method,
      (route: string, options: UntypedRouteOptions = {}) =>
        sendRequest({ ...options, method, path: fillRoute(route, options.path) }),
    ]),
  );

  const client = {
    ...routeCallers,
    sendRequest,
    getDownloadSource: (path: string) => ({
      url: baseUrl + path,
      headers: getAuthorizationHeader(getToken()),
    }),
  };
  // Checking the callers against every route of the schema exceeds the type checker's union limit.
  return client as unknown as ApiClient;
}

function getAuthorizationHeader(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function fillRoute(route: string, pathParams: Record<string, string> = {}): string {
  return route.replace(/{(\w+)}/g, (_placeholder, name: string) =>
    encodeURIComponent(pathParams[name] ?? ''),
  );
}

/** Replaces the `timeout` option of axios, which on Android also ends an upload or a snapshot that is progressing. */
function startTimeout(callerSignal?: AbortSignal): {
  signal: AbortSignal;
  restart: () => void;
  clear: () => void;
} {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abort);
  if (callerSignal?.aborted) {
    abort();
  }
  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    },
    clear() {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abort);
    },
  };
}
