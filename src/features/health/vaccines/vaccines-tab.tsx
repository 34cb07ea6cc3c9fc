import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useMemo, useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { EmptyState, GroupedList } from '@/ui';

import { sortNewestFirst } from '../records/sections';

import { VaccinationRow } from './vaccination-row';
import { VaccinationSheet } from './vaccination-sheet';
import { selectLatestVaccinations, sortVaccinations, type Vaccination } from './vaccinations';

const NEVER_DUE = '9999-12-31';

export function VaccinesTab({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('health');
  const vaccinations = useRecords('vaccinations', dogId);
  const [boostedVaccination, setBoostedVaccination] = useState<Vaccination | null>(null);
  const latestVaccinations = useMemo(() => new Set(selectLatestVaccinations(vaccinations)), [vaccinations]);
  const sections = useMemo(() => {
    const dueFirst = sortNewestFirst([...latestVaccinations], ({ due_on }) => due_on ?? NEVER_DUE).reverse();
    return [
      // A section each, so that every current vaccination is a card of its own.
      ...dueFirst.map((vaccination, index) => ({
        key: vaccination.id,
        title: index === 0 ? t('vaccines.current') : undefined,
        items: [vaccination],
      })),
      {
        key: 'earlier',
        title: t('vaccines.earlier'),
        items: sortVaccinations(vaccinations).filter((vaccination) => !latestVaccinations.has(vaccination)),
      },
    ];
  }, [latestVaccinations, t, vaccinations]);

  return (
    <>
      <GroupedList
        sections={sections}
        renderRow={(vaccination) => (
          <VaccinationRow
            vaccination={vaccination}
            isLatest={latestVaccinations.has(vaccination)}
            onRecordBooster={() => setBoostedVaccination(vaccination)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ShieldCheckIcon}
            tone="prevention"
            title={t('vaccines.emptyTitle')}
            message={t('vaccines.emptyMessage')}
          />
        }
      />
      {boostedVaccination && (
        <VaccinationSheet
          dogId={dogId}
          previous={boostedVaccination}
          onClose={() => setBoostedVaccination(null)}
        />
      )}
    </>
  );
}
