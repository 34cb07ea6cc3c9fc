import type { SyncNotification } from '@/core/sync';
import { getTaskPath } from '@/features/tasks';

const SUBPATHS_BY_SUBJECT: Record<string, string> = {
  medication: '/health?tab=meds',
  symptom: '/health?tab=symptoms',
  vaccination: '/health?tab=vaccines',
};

/** The first word of `kind` names its subject. An unknown subject opens the Dashboard. */
export function getPushPath({ kind, dog_id: dogId, record_id: recordId }: SyncNotification): string {
  const [subject = ''] = kind.split('_');
  if (subject === 'task' && recordId) {
    return getTaskPath({ dog_id: dogId, id: recordId });
  }
  return `/dogs/${dogId}${SUBPATHS_BY_SUBJECT[subject] ?? ''}`;
}
