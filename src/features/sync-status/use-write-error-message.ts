import { ApiError, getErrorMessage } from '@/core/api';
import { useMemberNames, type WriteError } from '@/core/sync';

/** The text for `error`. It can use `{{name}}` for the member in the error's `done_by_id`. */
export function useWriteErrorMessage(dogId: string | undefined, error: WriteError): string {
  const getMemberName = useMemberNames(dogId ?? '');
  const doneById = error.params?.done_by_id;
  const name = getMemberName(typeof doneById === 'string' ? doneById : null);
  return getErrorMessage(new ApiError({ ...error, params: { name, ...error.params } }));
}
