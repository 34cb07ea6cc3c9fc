import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending, useMemberNames } from '@/core/sync';
import { isRefused, formatPortion } from '@/features/meals';
import { CheckCircle, Row } from '@/ui';

import { EditFeedingSheet } from './edit-feeding-sheet';
import { FEEDING_ICONS } from './feeding-icons';
import { formatFeedingTitle } from './feeding-text';
import type { Feeding } from './feedings';

interface FeedingRowProps {
  feeding: Feeding;
  /** Starts the caption, in a list of several dogs. */
  dogName?: string;
  trailing?: ReactNode;
}

export function FeedingLogRow({
  feeding,
  dogName,
  trailing,
  onPress,
}: FeedingRowProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames(feeding.dog_id);
  const isPending = useIsPending(feeding.id);
  return (
    <Row
      {...FEEDING_ICONS[feeding.kind]}
      title={formatFeedingTitle(feeding)}
      subtitle={joinDetails([
        dogName,
        getMemberName(feeding.user_id),
        formatPortion(feeding),
        isPending && t('pending'),
      ])}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

/** A timeline's row, which opens its own edit sheet. `trailing` precedes its check circle. */
export const FeedingRow = memo(function FeedingRow({ trailing, ...props }: FeedingRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <FeedingLogRow
        {...props}
        trailing={
          <>
            {trailing}
            <CheckCircle state={isRefused(props.feeding) ? 'skipped' : 'done'} />
          </>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditFeedingSheet feeding={props.feeding} onClose={() => setIsEditing(false)} />}
    </>
  );
});
