import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '@/core/i18n';
import type { Coordinates } from '@/core/services';
import { Button, EmptyState, SkeletonRows } from '@/ui';

import { SavedContacts } from '../contacts/saved-contacts';
import { buildMapSearchUrl } from '../external-links';
import { SearchError } from '../search-error';
import { useOpenUrl } from '../use-external-links';

import { formatRadius, MAX_DISTANCE_KM, type Clinic, type ClinicFilter } from './clinic';
import { ClinicList } from './clinic-list';
import { ClinicMap } from './clinic-map';
import { buildClinicSections } from './clinic-sections';
import { ClinicSheet } from './clinic-sheet';
import { useClinics } from './use-clinics';

export interface ClinicResultsProps {
  /** `name` is set for a searched place. */
  origin: Coordinates & { name?: string };
  filter: ClinicFilter;
  onSaveClinic: (clinic: Clinic) => void;
}

export function ClinicResults({ origin, filter, onSaveClinic }: ClinicResultsProps): ReactElement {
  const nearestQuery = useClinics(origin, 'all');
  const query = useClinics(origin, filter);
  const [pinnedId, setPinnedId] = useState<string | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);

  const sections = query.data && buildClinicSections(filter, query.data, nearestQuery.data ?? []);
  const clinics = [...(sections?.fallbackPractices ?? []), ...(sections?.matches ?? [])];
  const openedClinic = clinics.find((clinic) => clinic.id === openedId);
  const hasFailed = !sections && query.error !== null;
  const hasNoData = nearestQuery.data?.length === 0;

  function saveClinic(clinic: Clinic): void {
    setOpenedId(null);
    onSaveClinic(clinic);
  }

  function renderList(): ReactNode {
    if (hasNoData) {
      return <NoDataState placeName={origin.name} />;
    }
    if (sections) {
      const pinnedClinic = clinics.find((clinic) => clinic.id === pinnedId);
      return (
        <ClinicList filter={filter} sections={sections} pinnedClinic={pinnedClinic} onOpen={setOpenedId} />
      );
    }
    return query.error ? (
      <SearchError error={query.error} onRetry={() => void query.refetch()} />
    ) : (
      <SkeletonRows />
    );
  }

  return (
    <>
      {!hasFailed && !hasNoData && (
        <ClinicMap
          center={origin}
          clinics={clinics}
          selectedId={openedId ?? pinnedId}
          onSelect={setPinnedId}
        />
      )}
      {renderList()}
      {clinics.length === 0 && <SavedContacts />}
      {openedClinic && (
        <ClinicSheet
          clinic={openedClinic}
          onSave={() => saveClinic(openedClinic)}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}

function NoDataState({ placeName }: { placeName: string | undefined }): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const openUrl = useOpenUrl();
  const mapsUrl = buildMapSearchUrl([t('noData.mapsQuery'), placeName].filter(Boolean).join(' '));
  return (
    <EmptyState
      icon={MapTrifoldIcon}
      tone="other"
      title={t('noData.title')}
      message={t('noData.message', { distance: formatRadius(MAX_DISTANCE_KM) })}
    >
      <Button variant="secondary" label={t('noData.openMaps')} onPress={() => openUrl(mapsUrl)} />
    </EmptyState>
  );
}
