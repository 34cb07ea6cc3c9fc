import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes that support `Method`, relative to `/api/v1`. */
export type Route<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type Operation<Method extends HttpMethod, R extends string> = R extends keyof paths
  ? paths[R][Method]
  : never;

type JsonContent<T> = T extends { content: { 'application/json': infer Json } } ? Json : undefined;

/** Only the outbox sends an Idempotency-Key, so a direct call never gets the `Replay` body. */
type OmitReplay<Body> = Body extends unknown ? (Schemas['Replay'] extends Body ? never : Body) : never;

export type RequestBody<Method extends HttpMethod, R extends string> =
  Operation<Method, R> extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : never;

export type ResponseBody<Method extends HttpMethod, R extends string> =
  Operation<Method, R> extends { responses: infer Responses }
    ? OmitReplay<JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>>
    : never;

export interface RouteOptions<Method extends HttpMethod, R extends string> {
  /** The values of the route's `{placeholders}`. */
  path?: Operation<Method, R> extends { parameters: { path: infer Path } } ? Path : never;
  query?: Operation<Method, R> extends { parameters: { query?: infer Query } } ? Query : never;
  body?: RequestBody<Method, R>;
  signal?: AbortSignal;
}

export type RouteCaller<Method extends HttpMethod> = <R extends Route<Method>>(
  route: R,
  options?: RouteOptions<Method, R>,
) => Promise<ResponseBody<Method, R>>;
