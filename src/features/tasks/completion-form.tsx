import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema, logTimeSchema } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { FormTextField } from '@/ui';

export const MAX_DOSE_LENGTH = 60;

/** An empty `dose` means the planned one. */
export const completionFormSchema = z.object({ at: logTimeSchema, dose: createTextSchema(MAX_DOSE_LENGTH) });

interface DifferentDoseFieldProps {
  control: Control<z.input<typeof completionFormSchema>, unknown, z.output<typeof completionFormSchema>>;
  plannedDose: string;
}

export function DifferentDoseField({ control, plannedDose }: DifferentDoseFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <FormTextField
      control={control}
      name="dose"
      label={t('doses.different')}
      placeholder={t('doses.differentPlaceholder', { dose: plannedDose })}
      autoCapitalize="none"
      autoCorrect={false}
      isOptional
    />
  );
}
