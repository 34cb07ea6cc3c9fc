import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending, useMemberNames } from '@/core/sync';
import { CheckCircle, Row } from '@/ui';

import { EditFeedingSheet } from './edit-feeding-sheet';
import { FEEDING_ICONS } from './feeding-icons';
import { formatFeedingTitle, formatPortion } from './feeding-text';
import type { Feeding } from './feedings';

interface FeedingLogRowProps {
  feeding: Feeding;
  trailing?: ReactNode;
  onPress: () => void;
}

export function FeedingLogRow({ feeding, trailing, onPress }: FeedingLogRowProps): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames(feeding.dog_id);
  const isPending = useIsPending(feeding.id);
  return (
    <Row
      {...FEEDING_ICONS[feeding.kind]}
      title={formatFeedingTitle(feeding)}
      subtitle={joinDetails([
        getMemberName(feeding.user_id),
        formatPortion(feeding),
        isPending && t('pending'),
      ])}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

/** A timeline's row, which opens its own edit sheet. */
export const FeedingRow = memo(function FeedingRow({ feeding }: { feeding: Feeding }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <FeedingLogRow
        feeding={feeding}
        trailing={<CheckCircle state="done" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditFeedingSheet feeding={feeding} onClose={() => setIsEditing(false)} />}
    </>
  );
});
