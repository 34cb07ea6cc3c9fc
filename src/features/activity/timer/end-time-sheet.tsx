import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { formatDayAndTime, formatDuration, HOUR_MS, useToday } from '@/core/format';
import { getTranslator, useTranslation } from '@/core/i18n';
import { FormDateTimeField, FormSheet, Text, useZodForm } from '@/ui';

import { getDurationMin, MAX_DURATION_MIN } from '../activity';

interface EndTimeSheetProps {
  startAt: Date;
  onSave: (endAt: Date) => Promise<void>;
  onClose: () => void;
}

export function createEndTimeSchema(startAt: Date): z.ZodType<{ endAt: Date }, { endAt: Date }> {
  const t = getTranslator('activity');
  return z.object({
    endAt: z
      .date()
      .refine((endAt) => endAt > startAt, t('timer.endTime.beforeStart'))
      .refine((endAt) => endAt <= new Date(), t('timer.endTime.inFuture'))
      .refine((endAt) => getDurationMin(startAt, endAt) <= MAX_DURATION_MIN, t('timer.endTime.tooLong')),
  });
}

export function EndTimeSheet({ startAt, onSave, onClose }: EndTimeSheetProps): ReactElement {
  const { t } = useTranslation('activity');
  const today = useToday();
  const form = useZodForm(createEndTimeSchema(startAt), { endAt: new Date(startAt.getTime() + HOUR_MS) });
  const endAt = useWatch({ control: form.control, name: 'endAt' });
  const duration = formatDuration(getDurationMin(startAt, endAt));
  return (
    <FormSheet
      title={t('timer.endTime.title')}
      submitLabel={t('timer.endTime.save')}
      form={form}
      onSubmit={(values) => onSave(values.endAt)}
      onClose={onClose}
    >
      <Text color="muted">{t('timer.endTime.message', { start: formatDayAndTime(startAt, today) })}</Text>
      <FormDateTimeField
        control={form.control}
        name="endAt"
        label={t('timer.endTime.label')}
        hint={endAt > startAt ? t('timer.endTime.duration', { duration }) : undefined}
      />
    </FormSheet>
  );
}
