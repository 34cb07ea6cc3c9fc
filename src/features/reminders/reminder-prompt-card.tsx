import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { selectDogs, selectRecords, usePreference, useSyncState, type SyncState } from '@/core/sync';
import { PermissionNotice } from '@/ui';

import { MutedDogBanner } from './muted-dog-banner';
import { IS_EXACT_ALARM_PROMPT_ANSWERED } from './reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

function selectNeedsNotifications(state: SyncState, dogId?: string): boolean {
  const dogIds = dogId ? [dogId] : selectDogs(state).map(({ id }) => id);
  return dogIds.some(
    (id) =>
      selectRecords(state, 'tasks', id).some((task) => task.state === 'open') ||
      selectRecords(state, 'members', id).filter((member) => !member.is_former).length > 1,
  );
}

/**
 * Once there is an open task or a second member, asks for notifications and then for exact alarms, once each. With
 * `dogId`, it also says when that dog is muted.
 */
export function ReminderPromptCard({ dogId }: { dogId?: string }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { openExactAlarmSettings } = useServices().notifications;
  const { status, isPromptAnswered, requestPermission, dismissPrompt } = useNotificationPermission();
  const [isAlarmPromptAnswered, setIsAlarmPromptAnswered] = usePreference(IS_EXACT_ALARM_PROMPT_ANSWERED);
  const needsNotifications = useSyncState((state) => selectNeedsNotifications(state, dogId));

  if (needsNotifications && status === 'undetermined' && !isPromptAnswered) {
    return (
      <PermissionNotice
        icon={BellRingingIcon}
        title={t('prompt.title')}
        message={t('prompt.message')}
        requestAction={{ label: t('prompt.allow'), onPress: requestPermission }}
        dismissAction={{ label: t('prompt.dismiss'), onPress: dismissPrompt }}
      />
    );
  }
  if (needsNotifications && status === 'granted' && openExactAlarmSettings && !isAlarmPromptAnswered) {
    return (
      <PermissionNotice
        icon={AlarmIcon}
        title={t('exactAlarms.title')}
        message={t('exactAlarms.message')}
        requestAction={{
          label: t('exactAlarms.allow'),
          onPress: () => void setIsAlarmPromptAnswered(true).then(openExactAlarmSettings),
        }}
        dismissAction={{ label: t('prompt.dismiss'), onPress: () => void setIsAlarmPromptAnswered(true) }}
      />
    );
  }
  return dogId ? <MutedDogBanner dogId={dogId} /> : null;
}
