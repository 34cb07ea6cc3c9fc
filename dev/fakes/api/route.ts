import type { HttpMethod } from '@/core/api';

import type { FakeApi } from './fake-api';

export interface FakeRequest {
  method: HttpMethod;
  /** Relative to `/api/v1`. */
  path: string;
  query: Record<string, string>;
  body: Record<string, unknown>;
  idempotencyKey?: string;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export interface RouteRequest extends FakeRequest {
  api: FakeApi;
  /** The value of a `{placeholder}` in the route's pattern. */
  getParam: (name: string) => string;
}

export interface FakeRoute {
  method: HttpMethod;
  /** Such as `/dogs/{dog_id}/invites`. */
  pattern: string;
  handle: (request: RouteRequest) => FakeResponse | Promise<FakeResponse>;
}

export function createErrorResponse(
  status: number,
  code: string,
  params: Record<string, unknown> = {},
  fieldErrors: Record<string, string[]> = {},
): FakeResponse {
  return { status, data: { code, message: code, params, field_errors: fieldErrors } };
}

/** Returns the values of the pattern's placeholders, or null when `path` does not match. */
export function matchPattern(pattern: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${pattern.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}
