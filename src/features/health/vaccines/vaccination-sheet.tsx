import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';

import { createRequiredTextSchema, pastDateSchema, useToday, type PlainDate } from '@/core/format';
import { translateErrorCode, useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useRecords } from '@/core/sync';
import { FormPickerField, FormSheet, useZodForm } from '@/ui';

import { listNames } from '../records/common-names';
import { sortNewestFirst } from '../records/sections';
import { SuggestionField } from '../records/suggestion-field';
import { useRecordEditor } from '../records/use-record-editor';

import { VaccinationDates } from './vaccination-dates';
import { getBoosterDueDate, getVaccineLabel, resolveVaccineName, type Vaccination } from './vaccinations';

const NO_DOCUMENT = '';

const vaccinationSchema = z
  .object({
    name: createRequiredTextSchema(80),
    given_on: pastDateSchema,
    due_on: z.string().nullable(),
    document_id: z.string(),
  })
  .refine(({ given_on, due_on }) => due_on === null || due_on > given_on, {
    path: ['due_on'],
    error: () => translateErrorCode('due_before_given'),
  });

type VaccinationValues = z.output<typeof vaccinationSchema>;

interface VaccinationSheetProps {
  dogId: string;
  /** The vaccination to edit. */
  vaccination?: Vaccination;
  /** The vaccination whose booster is recorded. */
  previous?: Vaccination;
  onClose: () => void;
}

export function VaccinationSheet(props: VaccinationSheetProps): ReactElement {
  const { dogId, vaccination, previous, onClose } = props;
  const { t } = useTranslation('health');
  const vaccinations = useRecords('vaccinations', dogId);
  const documents = useRecords('documents', dogId);
  const suggestions = useMemo(() => {
    const usedNames = vaccinations.map(({ name }) => name);
    return listNames('vaccineNames', usedNames);
  }, [vaccinations]);
  const form = useZodForm(vaccinationSchema, getDefaultValues(props, useToday()));
  const { saveRecord, deleteRecord } = useRecordEditor({
    collection: 'vaccinations',
    original: vaccination,
    getLabel: ({ name }) => getVaccineLabel(name),
    onDeleted: onClose,
  });

  function saveVaccination({ name, document_id, ...dates }: VaccinationValues): Promise<void> {
    return saveRecord({
      ...(vaccination ?? { id: createId(), dog_id: dogId, task_id: null }),
      ...dates,
      name: resolveVaccineName(name, vaccinations),
      // The document may have been deleted while the form was open.
      document_id: documents.find(({ id }) => id === document_id)?.id ?? null,
    });
  }

  const addTitle = t(previous ? 'vaccines.recordBooster' : 'vaccines.add');
  return (
    <FormSheet
      title={vaccination ? t('vaccines.edit') : addTitle}
      form={form}
      onSubmit={saveVaccination}
      onDelete={deleteRecord}
      onClose={onClose}
    >
      <SuggestionField name="name" label={t('vaccines.name')} suggestions={suggestions} />
      <VaccinationDates />
      {documents.length > 0 && (
        <FormPickerField
          control={form.control}
          name="document_id"
          label={t('vaccines.document')}
          isOptional
          options={[
            { value: NO_DOCUMENT, label: t('vaccines.noDocument') },
            ...sortNewestFirst(documents, ({ created_at }) => created_at).map(({ id, title }) => ({
              value: id,
              label: title,
            })),
          ]}
        />
      )}
    </FormSheet>
  );
}

function getDefaultValues(
  { vaccination, previous }: VaccinationSheetProps,
  today: PlainDate,
): VaccinationValues {
  if (vaccination) {
    const { name, given_on, due_on, document_id } = vaccination;
    return { name: getVaccineLabel(name), given_on, due_on, document_id: document_id ?? NO_DOCUMENT };
  }
  return {
    name: previous ? getVaccineLabel(previous.name) : '',
    given_on: today,
    due_on: previous ? getBoosterDueDate(previous, today) : null,
    document_id: NO_DOCUMENT,
  };
}
