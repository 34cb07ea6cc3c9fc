import { useMemo } from 'react';

import { useToday } from '@/core/format';
import type { Language } from '@/core/i18n';
import { useLastSyncedAt, useRecords, type Dog } from '@/core/sync';

import { buildPassContent, type PassContent } from './pass-content';

export function usePassContent(dog: Dog, language: Language): PassContent {
  const contacts = useRecords('contacts', dog.id);
  const medications = useRecords('medications', dog.id);
  const tasks = useRecords('tasks', dog.id);
  const vaccinations = useRecords('vaccinations', dog.id);
  const weights = useRecords('weights', dog.id);
  const lastSyncedAt = useLastSyncedAt();
  const today = useToday();
  return useMemo(
    () =>
      buildPassContent(
        { dog, contacts, medications, tasks, vaccinations, weights, lastSyncedAt, today },
        language,
      ),
    [contacts, dog, language, lastSyncedAt, medications, tasks, today, vaccinations, weights],
  );
}
