import type { SyncNotification } from '@/core/sync';

const SUBPATHS_BY_SUBJECT: Record<string, string> = {
  medication: '/health?tab=meds',
  vaccination: '/health?tab=vaccines',
};

export function getTaskPath(dogId: string, taskId: string): string {
  return `/dogs/${dogId}/tasks/${taskId}`;
}

/** The first word of `kind` names its subject. An unknown subject opens the Dashboard. */
export function getPushPath({ kind, dog_id: dogId, record_id: recordId }: SyncNotification): string {
  const [subject = ''] = kind.split('_');
  if (subject === 'task' && recordId) {
    return getTaskPath(dogId, recordId);
  }
  return `/dogs/${dogId}${SUBPATHS_BY_SUBJECT[subject] ?? ''}`;
}
