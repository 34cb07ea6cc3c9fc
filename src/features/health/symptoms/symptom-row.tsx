import { ThermometerHotIcon } from 'phosphor-react-native/src/icons/ThermometerHot';
import type { ReactElement } from 'react';

import { formatDate, formatTime } from '@/core/format';
import { useMemberNames, type RecordOf } from '@/core/sync';

import { NotePreview } from '../records/note-preview';
import { RecordRow } from '../records/record-row';

import { SymptomSheet } from './symptom-sheet';
import { getSeverityLabel, getSymptomLabel } from './symptom-text';

interface SymptomRowProps {
  symptom: RecordOf<'symptoms'>;
  /** `timeline` is for a list of one day; `history` adds the date and the note. */
  variant?: 'timeline' | 'history';
}

export function SymptomRow({ symptom, variant = 'timeline' }: SymptomRowProps): ReactElement {
  const memberName = useMemberNames(symptom.dog_id)(symptom.user_id);
  const label = getSymptomLabel(symptom.kind);
  const severity = getSeverityLabel(symptom.severity);
  const time = formatTime(symptom.at);
  const isHistory = variant === 'history';
  return (
    <RecordRow
      record={symptom}
      icon={ThermometerHotIcon}
      tone="prevention"
      title={isHistory ? label : `${label} ${time}`}
      details={
        isHistory
          ? [severity, `${formatDate(symptom.at, 'dayMonthShort')}, ${time}`, memberName]
          : [memberName, severity]
      }
      renderSheet={(record, onClose) => (
        <SymptomSheet dogId={record.dog_id} symptom={record} onClose={onClose} />
      )}
    >
      {isHistory && <NotePreview note={symptom.note} />}
    </RecordRow>
  );
}
