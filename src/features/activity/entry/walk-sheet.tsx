import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/core/auth';
import { MINUTE_MS, parseDecimal } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useSubmitWrites } from '@/core/sync';
import { DogSelector } from '@/features/dogs';
import { Button, Divider, FormSheet, showToast, useZodForm } from '@/ui';

import {
  buildActivity,
  buildActivityCreateWrite,
  buildActivityDeleteWrite,
  MAX_DURATION_MIN,
} from '../activity';
import { StartIcon } from '../timer/timer-icons';
import { useWalkTimer } from '../timer/use-walk-timer';
import { useLastWalk } from '../use-last-walk';

import { ActivityFields, setAmounts } from './activity-fields';
import { createActivitySchema, selectDogs, type ActivityFormValues, type AmountInput } from './activity-form';

export interface WalkSheetProps {
  dogId: string;
  /** Whether the sheet also offers to start the walk timer. */
  offersTimer?: boolean;
  onClose: () => void;
}

/** Logs a finished activity for one or more dogs. */
export function WalkSheet({ dogId, offersTimer = true, onClose }: WalkSheetProps): ReactElement {
  const { t } = useTranslation('activity');
  const user = useCurrentUser();
  const submitWrites = useSubmitWrites();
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
  const amounts = useWatch({ control: form.control, name: 'amounts' });
  const dogIds = amounts.map((amount) => amount.dogId);

  // Until the user picks a start, the activity is one that has just ended.
  function changeAmounts(newAmounts: AmountInput[]): void {
    const durationMin = parseDecimal(newAmounts[0]?.duration ?? '');
    if (durationMin && durationMin <= MAX_DURATION_MIN && !form.getFieldState('startAt').isDirty) {
      form.resetField('startAt', { defaultValue: getStartAt(durationMin) });
    }
    setAmounts(form, newAmounts);
  }

  async function saveActivities(values: ActivityFormValues): Promise<void> {
    const { kind, startAt, note } = values;
    const sharedFields = { kind, user_id: user.id, start_at: startAt.toISOString(), note: note || null };
    const activities = values.amounts.map((amount) =>
      buildActivity({ ...sharedFields, ...amount, source: 'manual' }),
    );
    await submitWrites(...activities.map(buildActivityCreateWrite));
    showToast({
      message: t(`entry.saved.${kind}`),
      // WriteNoticeHost reports a storage failure.
      onUndo: () => void submitWrites(...activities.map(buildActivityDeleteWrite)).catch(() => undefined),
    });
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
      <ActivityFields form={form} onAmountsChange={changeAmounts} />
    </FormSheet>
  );
}
