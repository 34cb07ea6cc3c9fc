import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';

import { useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames, useRecord } from '@/core/sync';
import { Banner, Text } from '@/ui';

import { isTooEarly } from '../completion-checks';
import type { Task } from '../completions';
import { useSiblingTasks } from '../sibling-tasks';
import { getTaskStatus } from '../task-schedule';
import { formatInstantInSentence } from '../task-text';

import { findConflictingDose } from './dose-conflicts';
import { DoseWarning } from './dose-warning';

/** A stop removes only the later doses, so one that was already due stays open. */
function useIsStopped(task: Task): boolean {
  return Boolean(useRecord('medications', task.dog_id, task.medication_id)?.stopped_at);
}

/** What a member has to know before giving the dose of `task` at `time`. */
export function OpenDoseBanners({ task, time }: { task: Task; time: Date }): ReactElement {
  const { t } = useTranslation('tasks');
  const isStopped = useIsStopped(task);
  const conflictingDose = findConflictingDose(useSiblingTasks(task), task, time);
  return (
    <>
      {isStopped && <Banner icon={ProhibitIcon} tone="danger" message={t('doses.stopped')} />}
      <DoseWarning dogId={task.dog_id} medicationName={task.title} conflictingDose={conflictingDose} />
    </>
  );
}

/** The same facts as one line of a row, since members give a dose first and mark it afterwards. */
export function OpenDoseCaption({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const now = useNow();
  const getMemberName = useMemberNames(task.dog_id);
  const isStopped = useIsStopped(task);
  const dose = findConflictingDose(useSiblingTasks(task), task, now);
  const doseText =
    dose &&
    t('doses.otherDose', {
      member: getMemberName(dose.user_id),
      when: formatInstantInSentence(dose.done_at, now),
    });
  const text = isStopped ? t('doses.stopped') : doseText;
  const isDueAroundNow = getTaskStatus(task, now) !== 'missed' && !isTooEarly(task, now);

  return text && isDueAroundNow ? (
    <Text variant="captionStrong" color="warning">
      {text}
    </Text>
  ) : null;
}
