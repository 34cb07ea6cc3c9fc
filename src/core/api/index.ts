export type { ApiClient } from './api-client';
export { useApi } from './api-context';
export { ApiError, isUnreachableError } from './api-error';
export { getErrorMessage, getFieldErrorMessages } from './error-message';
export type { HttpMethod, RequestBody, ResponseBody, Route, Schemas } from './route-types';
