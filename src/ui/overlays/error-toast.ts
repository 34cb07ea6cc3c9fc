import { getErrorMessage } from '@/core/api/error-message';

import { showToast } from './overlay-store';

export function showErrorToast(error: unknown): void {
  showToast({ kind: 'error', message: getErrorMessage(error) });
}
