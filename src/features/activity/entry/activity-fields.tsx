import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getRegion } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useAllDogs } from '@/core/sync';
import {
  FieldRow,
  FormChoiceField,
  FormDateTimeField,
  FormTextField,
  TextField,
  useIsLargeText,
  type Form,
} from '@/ui';

import { ACTIVITY_KINDS } from '../activity';

import {
  editAmount,
  type ActivityFormInput,
  type ActivityFormValues,
  type AmountInput,
} from './activity-form';

export type ActivityForm = Form<ActivityFormInput, ActivityFormValues>;

export function setAmounts(form: ActivityForm, amounts: AmountInput[]): void {
  form.setValue('amounts', amounts, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
}

interface ActivityFieldsProps {
  form: ActivityForm;
  onAmountsChange: (amounts: AmountInput[]) => void;
  /** More fields, above the note. */
  children?: ReactNode;
}

export function ActivityFields({
  form: { control },
  onAmountsChange,
  children,
}: ActivityFieldsProps): ReactElement {
  const { t } = useTranslation('activity');
  const dogs = useAllDogs();
  const isLargeText = useIsLargeText();
  const amounts = useWatch({ control, name: 'amounts' });
  const { errors } = useFormState({ control });

  function getLabel(field: 'duration' | 'distance', dogId: string): string {
    const name = dogs.find((dog) => dog.id === dogId)?.name ?? '';
    return amounts.length > 1 ? t(`entry.${field}OfDog`, { name }) : t(`entry.${field}`);
  }

  return (
    <>
      <FormChoiceField
        control={control}
        name="kind"
        label={t('entry.kind')}
        isLabelHidden
        isStretched
        options={ACTIVITY_KINDS.map((kind) => ({ value: kind, label: t(`shortKinds.${kind}`) }))}
      />
      {amounts.map(({ dogId, duration, distance }, index) => (
        <FieldRow key={dogId}>
          <TextField
            label={getLabel('duration', dogId)}
            value={duration}
            error={errors.amounts?.[index]?.duration?.message}
            suffix={t('entry.minuteUnit')}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(text) => onAmountsChange(editAmount(amounts, { dogId, field: 'duration', text }))}
            style={styles.amount}
          />
          <TextField
            label={getLabel('distance', dogId)}
            value={distance}
            error={errors.amounts?.[index]?.distance?.message}
            placeholder={isLargeText ? undefined : t('entry.optional')}
            suffix={getRegion().distanceUnit}
            inputMode="decimal"
            onChangeText={(text) => onAmountsChange(editAmount(amounts, { dogId, field: 'distance', text }))}
            style={styles.amount}
          />
        </FieldRow>
      ))}
      <FormDateTimeField control={control} name="startAt" label={t('entry.start')} />
      {children}
      <FormTextField control={control} name="note" label={t('entry.note')} isOptional multiline />
    </>
  );
}

const styles = StyleSheet.create({ amount: { flex: 1 } });
