import { useState, type ReactElement } from 'react';

import { formatDistance, formatDuration, formatTime, joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending, useMemberNames } from '@/core/sync';
import { CheckCircle, Row, Text } from '@/ui';

import { ACTIVITY_ICONS, describeActivity, getNoteText, type Activity } from './activity';
import { EditActivitySheet } from './entry/edit-activity-sheet';

export interface ActivityRowProps {
  activity: Activity;
  /** The title has the time in a `timeline` of mixed entries, and the duration in the activity `log`. */
  variant?: 'timeline' | 'log';
  /** Starts the caption, in a list of several dogs. */
  dogName?: string;
  /** Precedes the check circle of a `timeline` row. */
  trailing?: ReactElement;
}

/** Opens the activity's edit sheet. */
export function ActivityRow({
  activity,
  variant = 'timeline',
  dogName,
  trailing,
}: ActivityRowProps): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const getMemberName = useMemberNames(activity.dog_id);
  const isPending = useIsPending(activity.id);
  // An id instead of a flag, since a recycling list reuses this row for other activities.
  const [editedId, setEditedId] = useState<string | null>(null);
  const time = formatTime(activity.start_at);
  const noteText = getNoteText(activity);
  const isLog = variant === 'log';
  return (
    <>
      <Row
        icon={ACTIVITY_ICONS[activity.kind]}
        tone="activity"
        title={isLog ? describeActivity(activity) : `${t(`kinds.${activity.kind}`)} ${time}`}
        subtitle={joinDetails([
          dogName,
          getMemberName(activity.user_id),
          isLog ? time : formatDuration(activity.duration_min),
          activity.distance_km !== null && formatDistance(activity.distance_km),
          isLog && activity.source === 'health' && t('imported'),
          isPending && t('common:pending'),
        ])}
        trailing={
          !isLog && (
            <>
              {trailing}
              <CheckCircle state="done" />
            </>
          )
        }
        onPress={() => setEditedId(activity.id)}
      >
        {isLog && noteText !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {noteText}
          </Text>
        )}
      </Row>
      {editedId === activity.id && (
        <EditActivitySheet activity={activity} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
