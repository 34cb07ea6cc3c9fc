import { translateErrorCode } from '@/core/i18n';

import { ApiError } from './api-error';

/** The text to show for any thrown value. A validation error gives the message of its first field. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return translateErrorCode('unknown');
  }
  return Object.values(getFieldErrorMessages(error))[0] ?? translateErrorCode(error.code, error.params);
}

/** One message for each field that the server rejected, keyed by the field's API name. */
export function getFieldErrorMessages(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) {
    return {};
  }
  return Object.fromEntries(
    Object.entries(error.fieldErrors).map(([field, [code = 'invalid']]) => [
      field,
      translateErrorCode(code, error.params, 'invalid'),
    ]),
  );
}
