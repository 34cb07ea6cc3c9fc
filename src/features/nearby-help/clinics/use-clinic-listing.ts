import { useEffect, useState } from 'react';

import { usePreference } from '@/core/sync';

import type { ClinicFilter, SearchOrigin } from './clinic';
import { buildClinicListing, type ClinicListing } from './clinic-listing';
import { buildLastSearch, LAST_SEARCH } from './last-search';
import { useClinics } from './use-clinics';

export interface ClinicListingQuery {
  /** Null while loading and after `error`. */
  listing: ClinicListing | null;
  hasNoData: boolean;
  /** True when `listing` belongs to an earlier `origin`, because the search for the current one failed. */
  isOutdated: boolean;
  error: Error | null;
  retry: () => void;
}

/**
 * Loads every filter at once, and a loaded list stays until that of a new `origin` has loaded, since reception may
 * fail on the way to the vet. Each result is stored as `LAST_SEARCH`.
 */
export function useClinicListing(origin: SearchOrigin, filter: ClinicFilter): ClinicListingQuery {
  const [, setLastSearch] = usePreference(LAST_SEARCH);
  const currentQuery = useClinics(origin, 'all');
  const [listedOrigin, setListedOrigin] = useState(origin);
  const queries = {
    all: useClinics(listedOrigin, 'all'),
    open: useClinics(listedOrigin, 'open'),
    emergency: useClinics(listedOrigin, 'emergency'),
  };
  const { data: all, dataUpdatedAt: loadedAtMs } = queries.all;
  const emergency = queries.emergency.data;
  if (listedOrigin !== origin && (currentQuery.data || !all)) {
    setListedOrigin(origin);
  }

  useEffect(() => {
    const search =
      all && buildLastSearch({ origin: listedOrigin, loadedAtMs, all, emergency: emergency ?? [] });
    if (search) {
      void setLastSearch(search);
    }
  }, [all, emergency, listedOrigin, loadedAtMs, setLastSearch]);

  return {
    listing: buildClinicListing(filter, { all, open: queries.open.data, emergency }),
    hasNoData: all?.length === 0,
    isOutdated: listedOrigin !== origin && currentQuery.isError,
    error: queries[filter].error,
    retry() {
      for (const query of [currentQuery, ...Object.values(queries)].filter(({ isError }) => isError)) {
        void query.refetch({ cancelRefetch: false });
      }
    },
  };
}
