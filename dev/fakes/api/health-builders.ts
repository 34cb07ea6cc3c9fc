import { toPlainDate } from '@/core/format';
import { createId } from '@/core/id';
import type { RecordOf } from '@/core/sync';

import { ANNA, BRUNO } from './builders';

export function buildVaccination(fields: Partial<RecordOf<'vaccinations'>> = {}): RecordOf<'vaccinations'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    name: 'Rabies',
    given_on: '2026-03-12',
    due_on: null,
    document_id: null,
    task_id: null,
    ...fields,
  };
}

export function buildWeight(fields: Partial<RecordOf<'weights'>> = {}): RecordOf<'weights'> {
  const now = new Date();
  return {
    id: createId(),
    dog_id: BRUNO.id,
    on: toPlainDate(now),
    kg: 28.4,
    created_at: now.toISOString(),
    ...fields,
  };
}

export function buildSymptom(fields: Partial<RecordOf<'symptoms'>> = {}): RecordOf<'symptoms'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    user_id: ANNA.id,
    at: new Date().toISOString(),
    kind: 'Limping',
    severity: 2,
    note: null,
    ...fields,
  };
}

export function buildVetVisit(fields: Partial<RecordOf<'vet_visits'>> = {}): RecordOf<'vet_visits'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    at: new Date().toISOString(),
    clinic_name: 'Sample Practice',
    reason: 'Check-up',
    notes: null,
    ...fields,
  };
}

export function buildDocument(fields: Partial<RecordOf<'documents'>> = {}): RecordOf<'documents'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    title: 'Lab result',
    mime: 'application/pdf',
    size_bytes: 24_000,
    storage_path: 'documents/sample.pdf',
    thumbnail_path: null,
    created_at: new Date().toISOString(),
    ...fields,
  };
}
