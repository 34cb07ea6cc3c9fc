import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentUser } from '@/core/auth';
import { createRequiredTextSchema, logTimeSchema, noteSchema } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useMemberNames, useRecords, type RecordOf } from '@/core/sync';
import { FormChoiceField, FormDateTimeField, FormSheet, FormTextField, useZodForm } from '@/ui';

import { listNames } from '../records/common-names';
import { sortNewestFirst } from '../records/sections';
import { SuggestionField } from '../records/suggestion-field';
import { useRecordEditor } from '../records/use-record-editor';

import { getSeverityLabel, getSymptomLabel, SEVERITIES } from './symptom-text';

const DEFAULT_SEVERITY = 2;

const symptomSchema = z.object({
  kind: createRequiredTextSchema(80),
  severity: z.number(),
  at: logTimeSchema,
  note: noteSchema,
});

interface SymptomSheetProps {
  dogId: string;
  symptom?: RecordOf<'symptoms'>;
  onClose: () => void;
}

export function SymptomSheet({ dogId, symptom, onClose }: SymptomSheetProps): ReactElement {
  const { t } = useTranslation('health');
  const user = useCurrentUser();
  const getMemberName = useMemberNames(dogId);
  const symptoms = useRecords('symptoms', dogId);
  const suggestions = useMemo(() => {
    const recentKinds = sortNewestFirst(symptoms, ({ at }) => at).map(({ kind }) => kind);
    return listNames('symptomNames', recentKinds);
  }, [symptoms]);
  const form = useZodForm(symptomSchema, {
    kind: symptom ? getSymptomLabel(symptom.kind) : '',
    severity: symptom?.severity ?? DEFAULT_SEVERITY,
    at: symptom ? new Date(symptom.at) : new Date(),
    note: symptom?.note ?? '',
  });
  const severity = useWatch({ control: form.control, name: 'severity' });
  const { saveRecord, deleteRecord } = useRecordEditor({
    collection: 'symptoms',
    original: symptom,
    getLabel: ({ kind }) => getSymptomLabel(kind),
    otherAuthorName: symptom && symptom.user_id !== user.id ? getMemberName(symptom.user_id) : undefined,
    onDeleted: onClose,
  });

  function saveSymptom({ at, note, ...values }: z.output<typeof symptomSchema>): Promise<void> {
    const base = symptom ?? { id: createId(), dog_id: dogId, user_id: user.id };
    return saveRecord({ ...base, ...values, at: at.toISOString(), note: note || null });
  }

  return (
    <FormSheet
      title={t(symptom ? 'symptoms.edit' : 'symptoms.add')}
      form={form}
      onSubmit={saveSymptom}
      onDelete={deleteRecord}
      onClose={onClose}
    >
      <SuggestionField name="kind" label={t('symptoms.kind')} suggestions={suggestions} />
      <FormChoiceField
        control={form.control}
        name="severity"
        label={t('symptoms.severity')}
        hint={getSeverityLabel(severity)}
        isStretched
        options={SEVERITIES.map((value) => ({
          value,
          label: String(value),
          accessibilityLabel: `${value}, ${getSeverityLabel(value)}`,
        }))}
      />
      <FormDateTimeField control={form.control} name="at" label={t('when')} />
      <FormTextField control={form.control} name="note" label={t('note')} isOptional multiline />
    </FormSheet>
  );
}
