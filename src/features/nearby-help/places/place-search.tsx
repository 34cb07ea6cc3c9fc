import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement, ReactNode } from 'react';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsOffline } from '@/core/sync';
import { EmptyState, Row, RowGroup, SkeletonRows, TextField } from '@/ui';

import { LastFoundClinics } from '../clinics/last-found-clinics';
import { EmergencyContacts } from '../contacts/emergency-contacts';
import { SavedContacts } from '../contacts/saved-contacts';
import { SearchError } from '../search-error';

import { usePlaceSearch, type Place } from './use-place-search';

const MAX_QUERY_LENGTH = 100;

export interface PlaceSearchProps {
  text: string;
  onChangeText: (text: string) => void;
  onSelect: (place: Place) => void;
  autoFocus: boolean;
  /** Shown below the field while it is empty. */
  children: ReactNode;
}

export function PlaceSearch({
  text,
  onChangeText,
  onSelect,
  autoFocus,
  children,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const { suggestions, error, retry, findBestMatch } = usePlaceSearch(text);
  const isOffline = useIsOffline();
  const hasText = text.trim() !== '';
  const hasSuggestions = hasText && Boolean(suggestions?.length);

  async function selectBestMatch(): Promise<void> {
    const place = await findBestMatch();
    if (place) {
      onSelect(place);
    }
  }

  function renderSuggestions(): ReactElement {
    if (error) {
      return <SearchError error={error} placeName={text.trim()} onRetry={retry} />;
    }
    if (!suggestions) {
      return <SkeletonRows rowCount={2} />;
    }
    if (suggestions.length === 0) {
      return (
        <EmptyState
          icon={MapPinIcon}
          tone="other"
          title={t('search.noMatchTitle')}
          message={t('search.noMatchMessage')}
        />
      );
    }
    const spansCountries = new Set(suggestions.map((place) => place.country_code)).size > 1;
    return (
      <RowGroup>
        {suggestions.map((place) => (
          <Row
            key={`${place.name}:${place.lat}:${place.lng}`}
            icon={MapPinIcon}
            title={place.name}
            subtitle={joinDetails([
              place.nearby_city && t('search.near', { city: place.nearby_city }),
              spansCountries && place.country_code,
            ])}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <TextField
        isLabelHidden
        label={t('search.label')}
        placeholder={t('search.label')}
        icon={MagnifyingGlassIcon}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => void selectBestMatch()}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      {hasText ? renderSuggestions() : children}
      {!hasSuggestions && <SavedContacts />}
      {!hasSuggestions && (isOffline || error) && <LastFoundClinics />}
      {!hasSuggestions && <EmergencyContacts />}
    </>
  );
}
