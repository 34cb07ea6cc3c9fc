export { useApi } from './api-context';
export { ApiError, isUnreachableError } from './api-error';
export { getErrorMessage, getFieldErrorMessages } from './error-message';
export type { HttpMethod, RequestBody, Schemas } from './route-types';
