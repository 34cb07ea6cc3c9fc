import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/core/auth';
import { formatList, MINUTE_MS, parseDecimal } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecordsOfDogs } from '@/core/sync';
import { DogSelector } from '@/features/dogs';
import { formatTaskTitle } from '@/features/tasks';
import { Button, Divider, FormSheet, RowGroup, SwitchRow, useZodForm } from '@/ui';

import { buildActivity, findOverlap, MAX_DURATION_MIN } from '../activity';
import { findPlannedTask } from '../activity-tasks';
import { StartIcon } from '../timer/timer-icons';
import { useWalkTimer } from '../timer/use-walk-timer';
import { useLastWalk } from '../use-last-walk';
import { useLogActivities } from '../use-log-activities';

import { ActivityFields, setAmounts } from './activity-fields';
import { createActivitySchema, selectDogs, type ActivityFormValues, type AmountInput } from './activity-form';
import { OverlapWarning } from './overlap-warning';

export interface WalkSheetProps {
  dogId: string;
  /** Whether the sheet also offers to start the walk timer. */
  offersTimer?: boolean;
  onSaved?: (startAt: Date) => void;
  onClose: () => void;
}

/** Logs a finished activity for one or more dogs. */
export function WalkSheet({ dogId, offersTimer = true, onSaved, onClose }: WalkSheetProps): ReactElement {
  const { t } = useTranslation('activity');
  const user = useCurrentUser();
  const logActivities = useLogActivities();
  const { walk, startWalk } = useWalkTimer();
  const lastWalk = useLastWalk(dogId);
  const [openedAtMs] = useState(Date.now);
  const getStartAt = (durationMin: number): Date => new Date(openedAtMs - durationMin * MINUTE_MS);
  const form = useZodForm(createActivitySchema(), {
    kind: 'walk',
    amounts: lastWalk.dogIds.map((id) => ({
      dogId: id,
      duration: String(lastWalk.durationMin),
      distance: '',
    })),
    startAt: getStartAt(lastWalk.durationMin),
    note: '',
  });
  const [amounts, startAt] = useWatch({ control: form.control, name: ['amounts', 'startAt'] });
  const { isSubmitting } = useFormState({ control: form.control });
  const dogIds = amounts.map((amount) => amount.dogId);
  const [completesTasks, setCompletesTasks] = useState(true);
  const tasks = useRecordsOfDogs('tasks', dogIds);
  const loggedActivities = useRecordsOfDogs('activities', dogIds);
  const periods = amounts.map((amount) => ({
    dog_id: amount.dogId,
    start_at: startAt.toISOString(),
    duration_min: parseDecimal(amount.duration) ?? 0,
  }));
  const plannedTasks = periods.flatMap((period) => findPlannedTask(tasks, period) ?? []);
  const [overlappingActivity] = periods.flatMap((period) => findOverlap(loggedActivities, period) ?? []);

  // Until the user picks a start, the activity is one that has just ended.
  function changeAmounts(newAmounts: AmountInput[]): void {
    const durationMin = parseDecimal(newAmounts[0]?.duration ?? '');
    if (durationMin && durationMin <= MAX_DURATION_MIN && !form.getFieldState('startAt').isDirty) {
      form.resetField('startAt', { defaultValue: getStartAt(durationMin) });
    }
    setAmounts(form, newAmounts);
  }

  async function saveActivities(values: ActivityFormValues): Promise<void> {
    const { kind, note } = values;
    const sharedFields = { kind, user_id: user.id, start_at: startAt.toISOString(), note: note || null };
    const activities = values.amounts.map((amount) =>
      buildActivity({ ...sharedFields, ...amount, source: 'manual' }),
    );
    await logActivities({
      activities,
      tasks: completesTasks ? plannedTasks : [],
      message: t(`entry.saved.${kind}`),
    });
    onSaved?.(startAt);
  }

  function startTimer(): void {
    onClose();
    startWalk(dogIds);
  }

  return (
    <FormSheet title={t('entry.addTitle')} form={form} onSubmit={saveActivities} onClose={onClose}>
      <DogSelector value={dogIds} onChange={(newDogIds) => changeAmounts(selectDogs(amounts, newDogIds))} />
      {offersTimer && !walk && (
        <>
          <Button variant="secondary" icon={StartIcon} label={t('timer.startNow')} onPress={startTimer} />
          <Divider />
        </>
      )}
      <ActivityFields form={form} onAmountsChange={changeAmounts}>
        {/* While saving, the entry would overlap itself. */}
        {overlappingActivity && !isSubmitting && <OverlapWarning activity={overlappingActivity} />}
        {plannedTasks.length > 0 && (
          <RowGroup>
            <SwitchRow
              label={t('entry.completeTasks', {
                tasks: formatList([...new Set(plannedTasks.map(formatTaskTitle))]),
              })}
              value={completesTasks}
              onChange={setCompletesTasks}
            />
          </RowGroup>
        )}
      </ActivityFields>
    </FormSheet>
  );
}
