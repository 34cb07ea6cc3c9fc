import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  convertFromKg,
  convertToKg,
  createNumberSchema,
  formatNumberInput,
  formatWeight,
  getRegion,
  pastDateSchema,
  roundTo,
  useToday,
} from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useRecords } from '@/core/sync';
import { FormDateField, FormSheet, FormTextField, useZodForm } from '@/ui';

import { useRecordEditor } from '../records/use-record-editor';

import { sortWeights, type Weight } from './weights';

// The server accepts 0.5 to 120 kg.
const RANGES_BY_UNIT = { kg: { min: 0.5, max: 120 }, lb: { min: 1.1, max: 264.5 } };

interface WeightSheetProps {
  dogId: string;
  entry?: Weight;
  onClose: () => void;
}

export function WeightSheet({ dogId, entry, onClose }: WeightSheetProps): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday();
  const { weightUnit } = getRegion();
  const weights = useRecords('weights', dogId);
  const schema = z.object({ weight: createNumberSchema(RANGES_BY_UNIT[weightUnit]), on: pastDateSchema });
  const initialKg = (entry ?? sortWeights(weights)[0])?.kg;
  const initialText = formatNumberInput(
    initialKg ? convertFromKg(initialKg) : null,
    weightUnit === 'kg' ? 2 : 1,
  );
  const form = useZodForm(schema, { weight: initialText, on: entry?.on ?? today });
  const { saveRecord, deleteRecord } = useRecordEditor({
    collection: 'weights',
    original: entry,
    getLabel: ({ kg }) => formatWeight(kg),
    onDeleted: onClose,
  });

  function saveWeight({ weight, on }: z.output<typeof schema>): Promise<void> {
    // Converting the rounded pounds back would change a weight that was not edited.
    const isUnchanged = form.getValues('weight') === initialText;
    const kg = initialKg && isUnchanged ? initialKg : roundTo(convertToKg(weight), 2);
    const base = entry ?? { id: createId(), dog_id: dogId, created_at: new Date().toISOString() };
    return saveRecord({ ...base, on, kg });
  }

  return (
    <FormSheet
      title={t(entry ? 'weight.edit' : 'weight.add')}
      form={form}
      onSubmit={saveWeight}
      onDelete={deleteRecord}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="weight"
        label={t('weight.inUnit', { unit: weightUnit })}
        inputMode="decimal"
        selectTextOnFocus
        autoFocus={!entry}
      />
      <FormDateField control={form.control} name="on" label={t('weight.date')} maximumDate={today} />
    </FormSheet>
  );
}
