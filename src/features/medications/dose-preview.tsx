import type { ReactElement } from 'react';

import { joinDetails, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames } from '@/core/sync';
import { useIsSchedulePending } from '@/features/routines';
import { FORM_ICONS, formatHomeTime, formatInstantInSentence } from '@/features/tasks';
import { Row, RowGroup, Text } from '@/ui';

import type { DosePlan } from './doses';

/** Names the task that saving completes, or says that the dose is an extra one and shows the last dose. */
export function DosePreview({ plan }: { plan: DosePlan }): ReactElement {
  const { t } = useTranslation('medications');
  const now = useNow();
  const { step, task, dose, lastDose, conflictingDose } = plan;
  const getMemberName = useMemberNames(step.dog_id);
  const isSchedulePending = useIsSchedulePending(step.id);
  const noTaskKey = isSchedulePending ? 'given.pendingDose' : 'given.extraDose';
  const extraDoseText = t(step.times.length > 0 ? noTaskKey : 'given.asNeededDose');

  return (
    <RowGroup>
      <Row
        icon={FORM_ICONS[step.form]}
        tone="medication"
        title={joinDetails([step.name, dose])}
        subtitle={
          task
            ? joinDetails([
                t('given.scheduledDose', { when: formatInstantInSentence(task.due_at, now) }),
                formatHomeTime(task),
              ])
            : extraDoseText
        }
      >
        {!task && lastDose && lastDose !== conflictingDose && (
          <Text variant="captionStrong">
            {t('lastGiven', {
              when: formatInstantInSentence(lastDose.done_at, now),
              name: getMemberName(lastDose.user_id),
            })}
          </Text>
        )}
        {step.note !== null && <Text variant="caption">{step.note}</Text>}
      </Row>
    </RowGroup>
  );
}
