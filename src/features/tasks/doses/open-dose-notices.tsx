import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsSyncBlocked, useMemberNames, useRecord, useRecords } from '@/core/sync';
import { useLastMeal } from '@/features/meals';
import { Banner, Text } from '@/ui';

import { isTooEarly } from '../completion-checks';
import type { Task } from '../completions';
import { useSiblingTasks } from '../sibling-tasks';
import { getTaskStatus } from '../task-schedule';
import { formatInstantInSentence } from '../task-text';

import { findConflictingDose } from './dose-conflicts';
import { listDoseNotices } from './dose-notices';
import { DoseWarning } from './dose-warning';

function useDoseNotices(task: Task): string[] {
  return listDoseNotices({
    task,
    medication: useRecord('medications', task.dog_id, task.medication_id),
    siblingTasks: useSiblingTasks(task),
    lastMeal: useLastMeal(task.dog_id),
    now: useNow(),
  });
}

export function DoseNoticeBanner({ task }: { task: Task }): ReactElement | null {
  const notices = useDoseNotices(task);
  return notices.length > 0 ? (
    <Banner icon={WarningIcon} tone="warning" message={notices.join('\n')} />
  ) : null;
}

/** What a member has to know before giving the dose of `task` at `time`. */
export function OpenDoseBanners({ task, time }: { task: Task; time: Date }): ReactElement {
  const conflictingDose = findConflictingDose(useSiblingTasks(task), task, time);
  return (
    <>
      <DoseWarning dogId={task.dog_id} medicationName={task.title} conflictingDose={conflictingDose} />
      <DoseNoticeBanner task={task} />
    </>
  );
}

/** The same facts in the row of a dose that is due around now, since members give it first and mark it afterwards. */
export function OpenDoseCaption({ task }: { task: Task }): ReactElement | null {
  const now = useNow();
  const isDueAroundNow = getTaskStatus(task, now) !== 'missed' && !isTooEarly(task, now);
  return isDueAroundNow ? <DueDoseCaption task={task} now={now} /> : null;
}

function DueDoseCaption({ task, now }: { task: Task; now: Date }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const getMemberName = useMemberNames(task.dog_id);
  const dose = findConflictingDose(useSiblingTasks(task), task, now);
  const doseText =
    dose &&
    t(`doses.otherDose.${dose.user_id === user.id ? 'self' : 'other'}`, {
      member: getMemberName(dose.user_id),
      when: formatInstantInSentence(dose.done_at, now),
    });
  const notices = useDoseNotices(task);
  const isSyncBlocked = useIsSyncBlocked();
  const isShared = useRecords('members', task.dog_id).filter((member) => !member.is_former).length > 1;
  const offlineNote = isSyncBlocked && isShared && !dose && t('doses.offline');
  const text = [doseText, ...notices, offlineNote].filter(Boolean).join('\n');

  return text ? (
    <Text variant="captionStrong" color="warning">
      {text}
    </Text>
  ) : null;
}
