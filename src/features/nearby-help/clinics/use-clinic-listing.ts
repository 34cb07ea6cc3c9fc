import { useState } from 'react';

import type { Coordinates } from '@/core/services';

import type { ClinicFilter } from './clinic';
import { buildClinicListing, type ClinicListing } from './clinic-listing';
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

/** A loaded list stays until that of a new `origin` has loaded, since reception may fail on the way to the vet. */
export function useClinicListing(origin: Coordinates, filter: ClinicFilter): ClinicListingQuery {
  const currentQuery = useClinics(origin, 'all');
  const [listedOrigin, setListedOrigin] = useState(origin);
  const allQuery = useClinics(listedOrigin, 'all');
  const openQuery = useClinics(listedOrigin, 'open');
  const filteredQuery = useClinics(listedOrigin, filter);
  if (listedOrigin !== origin && (currentQuery.data || !allQuery.data)) {
    setListedOrigin(origin);
  }

  return {
    listing: buildClinicListing(filter, {
      all: allQuery.data,
      open: openQuery.data,
      [filter]: filteredQuery.data,
    }),
    hasNoData: allQuery.data?.length === 0,
    isOutdated: listedOrigin !== origin && currentQuery.isError,
    error: filteredQuery.error,
    retry() {
      for (const query of [currentQuery, openQuery, filteredQuery].filter(({ isError }) => isError)) {
        void query.refetch({ cancelRefetch: false });
      }
    },
  };
}
