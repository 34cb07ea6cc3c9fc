import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { useIsOffline, usePreference } from '@/core/sync';
import { SyncBanner } from '@/features/sync-status';
import { Chip, ChipGroup, IconButton, Row, RowGroup, TabScreen, usePermission } from '@/ui';

import { toContactDetails, type Clinic, type SearchOrigin } from './clinics/clinic';
import { ClinicResults } from './clinics/clinic-results';
import { LAST_SEARCH } from './clinics/last-search';
import { ContactSheet } from './contacts/contact-sheet';
import { EditableContacts } from './contacts/editable-contacts';
import { LocationNotice } from './places/location-notice';
import { PlaceSearch } from './places/place-search';
import { useDevicePosition } from './places/use-device-position';
import { SearchError } from './search-error';

const FILTERS = ['all', 'open', 'emergency', 'saved'] as const;
type Filter = (typeof FILTERS)[number];

export function NearbyHelpScreen(): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const permission = usePermission(useServices().location);
  const { position, hasFailed } = useDevicePosition(permission.status === 'granted');
  const isOffline = useIsOffline();
  const [lastSearch] = usePreference(LAST_SEARCH);
  const [place, setPlace] = useState<SearchOrigin | null>(null);
  const [filter, setFilter] = useState<Filter>('all');
  // Null while the search is closed. Typing opens it, so that a late position does not remove the field.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [clinicToSave, setClinicToSave] = useState<Clinic | null>(null);
  const origin = place ?? position;
  const isSearching = searchText !== null;

  function selectPlace(selectedPlace: SearchOrigin | null): void {
    setPlace(selectedPlace);
    setSearchText(null);
    setFilter((current) => (current === 'saved' ? 'all' : current));
  }

  function renderSearchAlternatives(): ReactElement {
    if (isOffline) {
      return <SearchError error={null} />;
    }
    if (position) {
      return (
        <RowGroup>
          <Row icon={CrosshairIcon} title={t('search.useLocation')} onPress={() => selectPlace(null)} />
        </RowGroup>
      );
    }
    const lastPlace = lastSearch?.place;
    return (
      <>
        {lastPlace && (
          <RowGroup>
            <Row
              icon={ClockCounterClockwiseIcon}
              title={lastPlace.name}
              subtitle={t('search.lastSearch')}
              onPress={() => selectPlace(lastPlace)}
            />
          </RowGroup>
        )}
        <LocationNotice permission={permission} hasFailed={hasFailed} />
      </>
    );
  }

  function renderContent(): ReactElement {
    if (!isSearching && (filter === 'saved' || origin)) {
      return (
        <>
          <FilterChips value={filter} onChange={setFilter} />
          {filter === 'saved' ? (
            <EditableContacts />
          ) : (
            origin && (
              <ClinicResults
                key={place && `${place.lat},${place.lng}`}
                origin={origin}
                filter={filter}
                onSaveClinic={setClinicToSave}
              />
            )
          )}
        </>
      );
    }
    return (
      <PlaceSearch
        text={searchText ?? ''}
        onChangeText={setSearchText}
        onSelect={selectPlace}
        autoFocus={origin !== null}
      >
        {renderSearchAlternatives()}
      </PlaceSearch>
    );
  }

  return (
    <TabScreen
      title={t('title')}
      overline={place?.name ?? (position ? t('nearYou') : undefined)}
      // Offline, the search has a notice of its own, and a second one would push the contacts out of view.
      banner={!isOffline && <SyncBanner />}
      actions={
        origin && (
          <IconButton
            icon={isSearching ? XIcon : MagnifyingGlassIcon}
            accessibilityLabel={t(isSearching ? 'search.close' : 'search.open')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )
      }
    >
      {renderContent()}
      {clinicToSave && (
        <ContactSheet details={toContactDetails(clinicToSave)} onClose={() => setClinicToSave(null)} />
      )}
    </TabScreen>
  );
}

function FilterChips({
  value,
  onChange,
}: {
  value: Filter;
  onChange: (filter: Filter) => void;
}): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  return (
    <ChipGroup isScrollable role="radiogroup" aria-label={t('filterLabel')}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipGroup>
  );
}
