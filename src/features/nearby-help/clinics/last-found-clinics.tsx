import { useEffect, useState, type ReactElement } from 'react';

import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { usePreference } from '@/core/sync';
import { RowGroup, Section, Text } from '@/ui';

import { ContactRow } from '../contacts/contact-row';

import { DataCredits } from './data-credits';
import { LAST_SEARCH } from './last-search';

// A search on good reception ends sooner, so the list does not flash before its results.
const SLOW_SEARCH_MS = 3000;

/** Numbers to call while no search succeeds. With `isSearching`, they appear once the search is slow. */
export function LastFoundClinics({ isSearching = false }: { isSearching?: boolean }): ReactElement | null {
  const { t } = useTranslation('nearbyHelp');
  const [lastSearch] = usePreference(LAST_SEARCH);
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_SEARCH_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!lastSearch || (isSearching && !isSlow)) {
    return null;
  }
  const { place, foundOn, clinics } = lastSearch;
  const date = formatDate(foundOn);
  return (
    <Section title={t('lastFound.title')}>
      <Text variant="caption" color="muted">
        {place
          ? t('lastFound.nearPlace', { date, place: place.name })
          : t('lastFound.nearPosition', { date })}
      </Text>
      <RowGroup>
        {clinics.map((clinic) => (
          <ContactRow key={clinic.id} contact={clinic} showsAddress />
        ))}
      </RowGroup>
      <DataCredits />
    </Section>
  );
}
