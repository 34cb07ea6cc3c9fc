import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { formatDuration, formatTime } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames } from '@/core/sync';
import { Banner } from '@/ui';

import type { Activity } from '../activity';

/** Two members who walk together would otherwise both log it, and the minutes would count twice. */
export function OverlapWarning({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation('activity');
  const getMemberName = useMemberNames(activity.dog_id);
  const message = t('entry.alreadyLogged', {
    name: getMemberName(activity.user_id),
    duration: formatDuration(activity.duration_min),
    time: formatTime(activity.start_at),
  });
  return <Banner icon={WarningIcon} tone="warning" message={message} />;
}
