import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';

import { createRequiredTextSchema, noteSchema } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useRecords, type RecordOf } from '@/core/sync';
import { FormDateTimeField, FormSheet, FormTextField, useZodForm } from '@/ui';

import { sortNewestFirst } from '../records/sections';
import { SuggestionField } from '../records/suggestion-field';
import { useRecordEditor } from '../records/use-record-editor';

const vetVisitSchema = z.object({
  reason: createRequiredTextSchema(120),
  clinic_name: createRequiredTextSchema(120),
  at: z.date(),
  notes: noteSchema,
});

interface VetVisitSheetProps {
  dogId: string;
  visit?: RecordOf<'vet_visits'>;
  onClose: () => void;
}

export function VetVisitSheet({ dogId, visit, onClose }: VetVisitSheetProps): ReactElement {
  const { t } = useTranslation('health');
  const clinicNames = useClinicNames(dogId);
  const form = useZodForm(vetVisitSchema, {
    reason: visit?.reason ?? '',
    clinic_name: visit?.clinic_name ?? clinicNames[0] ?? '',
    at: visit ? new Date(visit.at) : new Date(),
    notes: visit?.notes ?? '',
  });
  const { saveRecord, deleteRecord } = useRecordEditor({
    collection: 'vet_visits',
    original: visit,
    getLabel: ({ reason }) => reason,
    onDeleted: onClose,
  });

  function saveVisit({ at, notes, ...values }: z.output<typeof vetVisitSchema>): Promise<void> {
    const base = visit ?? { id: createId(), dog_id: dogId };
    return saveRecord({ ...base, ...values, at: at.toISOString(), notes: notes || null });
  }

  return (
    <FormSheet
      title={t(visit ? 'visits.edit' : 'visits.add')}
      form={form}
      onSubmit={saveVisit}
      onDelete={deleteRecord}
      onClose={onClose}
    >
      <SuggestionField
        name="reason"
        label={t('visits.reason')}
        suggestions={Object.values(t('visits.commonReasons', { returnObjects: true }))}
      />
      <SuggestionField name="clinic_name" label={t('visits.clinic')} suggestions={clinicNames} />
      <FormDateTimeField control={form.control} name="at" label={t('when')} allowsFuture />
      <FormTextField control={form.control} name="notes" label={t('note')} isOptional multiline />
    </FormSheet>
  );
}

/** The clinics of earlier visits, most recent first, and then the saved ones. */
function useClinicNames(dogId: string): string[] {
  const visits = useRecords('vet_visits', dogId);
  const contacts = useRecords('contacts', dogId);
  return useMemo(
    () => [
      ...sortNewestFirst(visits, ({ at }) => at).map((visit) => visit.clinic_name),
      ...contacts.filter(({ kind }) => kind !== 'other').map(({ name }) => name),
    ],
    [contacts, visits],
  );
}
