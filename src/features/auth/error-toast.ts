import { getErrorMessage } from '@/core/api';
import { showToast } from '@/ui';

export function showErrorToast(error: unknown): void {
  showToast({ kind: 'error', message: getErrorMessage(error) });
}
