import type { ReactElement } from 'react';
import { z } from 'zod';

import { getFieldErrorMessages } from '@/core/api';
import { useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { FormDateField, FormSheet, useZodForm } from '@/ui';

const endDateSchema = z.object({ endsOn: z.string().nullable() });

interface EndDateSheetProps {
  title: string;
  defaultDate: PlainDate | null;
  isOptional?: boolean;
  submitLabel?: string;
  onSubmit: (endsOn: PlainDate | null) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a sitter's last day. */
export function EndDateSheet({
  defaultDate,
  isOptional,
  onSubmit,
  ...sheetProps
}: EndDateSheetProps): ReactElement {
  const { t } = useTranslation('members');
  const today = useToday();
  const form = useZodForm(endDateSchema, { endsOn: defaultDate });

  async function submitDate({ endsOn }: z.output<typeof endDateSchema>): Promise<void> {
    try {
      await onSubmit(endsOn);
    } catch (error) {
      const message = getFieldErrorMessages(error).ends_on;
      if (!message) {
        throw error;
      }
      form.setError('endsOn', { message });
    }
  }

  return (
    <FormSheet {...sheetProps} form={form} onSubmit={submitDate}>
      <FormDateField
        control={form.control}
        name="endsOn"
        label={t('endDate.label')}
        hint={t('endDate.hint')}
        placeholder={t('endDate.none')}
        minimumDate={today}
        isOptional={isOptional}
      />
    </FormSheet>
  );
}
