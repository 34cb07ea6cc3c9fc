import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useSyncClient, useSyncState, type WriteNotice } from '@/core/sync';
import { showToast } from '@/ui';

import { useWriteErrorMessage } from './use-write-error-message';

// A toast replaces the previous one, so each notice gets this long before the next is shown.
const NOTICE_INTERVAL_MS = 4000;

/** Tells the user about each write that the server refused or the phone could not store. Mount it once. */
export function WriteNoticeHost(): ReactElement | null {
  const notice = useSyncState((state) => state.notices[0]);
  return notice ? <NoticeToast key={notice.id} notice={notice} /> : null;
}

function NoticeToast({ notice }: { notice: WriteNotice }): null {
  const { t } = useTranslation('syncStatus');
  const client = useSyncClient();
  const { id, dogId, label, error } = notice;
  const message = useWriteErrorMessage(dogId, error);

  const showNotice = useEffectEvent(() => {
    if (error.code === 'task_already_done') {
      showToast({ kind: 'info', message: t('notice', { label: label ?? '', message }) });
    } else {
      showToast({
        kind: 'error',
        message: label && error.status ? t('notSaved', { label, message }) : message,
      });
    }
  });

  useEffect(() => {
    showNotice();
    const timer = setTimeout(() => void client.findEngine()?.dismissNotice(id), NOTICE_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [client, id]);

  return null;
}
