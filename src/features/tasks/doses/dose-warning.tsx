import type { ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { formatTimeAgo, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames } from '@/core/sync';

import type { Completion } from '../completions';
import { RepeatWarning } from '../repeat-warning';
import { formatInstantInSentence } from '../task-text';

interface DoseWarningProps {
  dogId: string;
  medicationName: string;
  conflictingDose: Completion | undefined;
}

export function DoseWarning({ dogId, medicationName, conflictingDose }: DoseWarningProps): ReactElement {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const now = useNow();
  const getMemberName = useMemberNames(dogId);
  const message =
    conflictingDose &&
    t(`doses.alreadyGiven.${conflictingDose.user_id === user.id ? 'self' : 'other'}`, {
      member: getMemberName(conflictingDose.user_id),
      name: medicationName,
      when: formatInstantInSentence(conflictingDose.done_at, now),
      timeAgo: formatTimeAgo(conflictingDose.done_at, now),
    });
  return <RepeatWarning message={message} />;
}
