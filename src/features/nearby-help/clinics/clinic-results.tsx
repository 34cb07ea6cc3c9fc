import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '@/core/i18n';
import { Banner, Button, EmptyState, SkeletonRows } from '@/ui';

import { EmergencyContacts } from '../contacts/emergency-contacts';
import { SavedContacts } from '../contacts/saved-contacts';
import { SearchError } from '../search-error';
import { useSearchInMaps } from '../use-external-links';

import { formatRadius, MAX_DISTANCE_KM, type Clinic, type ClinicFilter, type SearchOrigin } from './clinic';
import { ClinicList } from './clinic-list';
import { ClinicMap } from './clinic-map';
import { ClinicSheet } from './clinic-sheet';
import { LastFoundClinics } from './last-found-clinics';
import { useClinicListing } from './use-clinic-listing';

export interface ClinicResultsProps {
  origin: SearchOrigin;
  filter: ClinicFilter;
  onSaveClinic: (clinic: Clinic) => void;
}

export function ClinicResults({ origin, filter, onSaveClinic }: ClinicResultsProps): ReactElement {
  const { t } = useTranslation(['nearbyHelp', 'common']);
  const { listing, hasNoData, isOutdated, error, retry } = useClinicListing(origin, filter);
  const [pinnedId, setPinnedId] = useState<string | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);

  const clinics = listing?.sections.flatMap((section) => section.clinics) ?? [];
  const openedClinic = clinics.find((clinic) => clinic.id === openedId);
  const hasFailed = !listing && error !== null;

  function saveClinic(clinic: Clinic): void {
    setOpenedId(null);
    onSaveClinic(clinic);
  }

  function renderList(): ReactNode {
    if (hasNoData) {
      return <NoDataState placeName={origin.name} />;
    }
    if (listing) {
      const pinnedClinic = clinics.find((clinic) => clinic.id === pinnedId);
      return <ClinicList listing={listing} pinnedClinic={pinnedClinic} onOpen={setOpenedId} />;
    }
    // One skeleton row leaves the saved contacts in view while a slow search loads.
    return error ? (
      <SearchError error={error} placeName={origin.name} onRetry={retry} />
    ) : (
      <SkeletonRows rowCount={1} />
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
      {isOutdated && (
        <Banner
          icon={CloudSlashIcon}
          message={t('outdated')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {renderList()}
      {clinics.length === 0 && <SavedContacts />}
      {!listing && !hasNoData && <LastFoundClinics isSearching={!hasFailed} />}
      {(hasFailed || hasNoData) && <EmergencyContacts />}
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
  const searchInMaps = useSearchInMaps();
  return (
    <EmptyState
      icon={MapTrifoldIcon}
      tone="other"
      title={t('noData.title')}
      message={t('noData.message', { distance: formatRadius(MAX_DISTANCE_KM) })}
    >
      <Button variant="secondary" label={t('maps.open')} onPress={() => searchInMaps(placeName)} />
    </EmptyState>
  );
}
