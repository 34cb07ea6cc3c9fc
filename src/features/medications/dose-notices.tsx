import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { formatTimeAgo, joinDetails, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames } from '@/core/sync';
import { useOfflineNote } from '@/features/sync-status';
import { formatHomeTime } from '@/features/tasks';
import { Banner, Row, RowGroup, Text } from '@/ui';

import type { DosePlan } from './doses';
import { FORM_ICONS } from './medication-icons';
import { formatInstantInSentence } from './medication-text';

/** Without a known dose, it still says how old the records are while the phone cannot sync. */
export function DoubleDoseWarning({ plan }: { plan: DosePlan }): ReactElement | null {
  const { t } = useTranslation('medications');
  const now = useNow();
  const getMemberName = useMemberNames(plan.step.dog_id);
  const offlineNote = useOfflineNote();
  const dose = plan.conflictingDose;
  if (!dose) {
    return offlineNote ? <Banner icon={CloudSlashIcon} message={offlineNote} /> : null;
  }

  const warning = t('given.alreadyGiven', {
    member: getMemberName(dose.user_id),
    name: plan.step.name,
    when: formatInstantInSentence(dose.done_at, now),
    timeAgo: formatTimeAgo(dose.done_at, now),
  });
  return (
    <Banner icon={WarningIcon} tone="warning" message={offlineNote ? `${warning} ${offlineNote}` : warning} />
  );
}

/** Names the task that saving completes, or says that the dose is an extra one and shows the last dose. */
export function DosePreview({ plan }: { plan: DosePlan }): ReactElement {
  const { t } = useTranslation('medications');
  const now = useNow();
  const { step, task, lastDose, conflictingDose } = plan;
  const getMemberName = useMemberNames(step.dog_id);
  const extraDoseText = t(step.times.length > 0 ? 'given.extraDose' : 'given.asNeededDose');

  return (
    <RowGroup>
      <Row
        icon={FORM_ICONS[step.form]}
        tone="medication"
        title={joinDetails([step.name, task?.dose ?? step.dose])}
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
