import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.unknown()).catch({}),
  field_errors: z.record(z.string(), z.array(z.string())).catch({}),
});

export interface ApiErrorDetails {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  params?: Record<string, unknown>;
  fieldErrors?: Record<string, string[]>;
  retryAfterSeconds?: number | null;
}

/** The message holds only the status and the code, so that it is safe for crash reports. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly params: Record<string, unknown>;
  readonly fieldErrors: Record<string, string[]>;
  readonly retryAfterSeconds: number | null;

  constructor({ status, code, params = {}, fieldErrors = {}, retryAfterSeconds = null }: ApiErrorDetails) {
    super(`API request failed with status=${status} code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.params = params;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** True when the request got no response, or one from a gateway without a server behind it. */
export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || (error.status >= 502 && error.status <= 504));
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) {
    return new ApiError({ status: null, code: 'network_error' });
  }
  const { status, data, headers } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  return new ApiError({
    status,
    code: body?.code ?? getDefaultErrorCode(status),
    params: body?.params,
    fieldErrors: body?.field_errors,
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
}

/** The code of a response without an error body, such as a proxy's. */
function getDefaultErrorCode(status: number): string {
  if (status === 413) {
    return 'request_too_large';
  }
  return status >= 500 ? 'server_error' : 'unknown';
}
