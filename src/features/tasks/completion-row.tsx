import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import type { ReactElement } from 'react';

import { formatDayAndTime, joinDetails, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames } from '@/core/sync';
import { MemberAvatar } from '@/features/dogs';
import { IconButton, Row } from '@/ui';

import type { Completion } from './completions';
import { formatCompletedBy } from './task-text';

interface CompletionRowProps {
  dogId: string;
  completion: Completion;
  onUndo: () => void;
}

export function CompletionRow({ dogId, completion, onUndo }: CompletionRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const name = useMemberNames(dogId)(completion.user_id);
  const title = formatCompletedBy(completion.state, name);
  return (
    <Row
      leading={<MemberAvatar dogId={dogId} userId={completion.user_id} />}
      title={title}
      subtitle={joinDetails([
        formatDayAndTime(completion.done_at, today),
        completion.state === 'done' && completion.dose,
      ])}
      trailing={
        <IconButton
          icon={ArrowCounterClockwiseIcon}
          accessibilityLabel={t('undoLabel', { entry: title })}
          onPress={onUndo}
        />
      }
    />
  );
}
