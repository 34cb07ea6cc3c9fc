import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/core/api';
import { HOUR_MS, MINUTE_MS, roundTo, useNow } from '@/core/format';
import type { Coordinates } from '@/core/services';

import { expireStatus, type Clinic, type ClinicFilter } from './clinic';

// Three decimals, about 100 m, are enough for distances and do not reveal a house.
const COORDINATE_DECIMALS = 3;
const MIN_REFRESH_DELAY_MS = 20_000;
const MAX_REFRESH_DELAY_MS = 10 * MINUTE_MS;

function getRefreshDelayMs(clinics: Clinic[], loadedAtMs: number): number {
  const delays = clinics.map(({ next_change_at }) =>
    next_change_at ? Date.parse(next_change_at) - loadedAtMs : Infinity,
  );
  return Math.max(MIN_REFRESH_DELAY_MS, Math.min(MAX_REFRESH_DELAY_MS, ...delays));
}

/** Reloads when a status changes. If that fails, the list stays and the status becomes unknown. */
export function useClinics(origin: Coordinates, filter: ClinicFilter): UseQueryResult<Clinic[]> {
  const api = useApi();
  const now = useNow();
  const query = {
    lat: roundTo(origin.lat, COORDINATE_DECIMALS),
    lng: roundTo(origin.lng, COORDINATE_DECIMALS),
    only_open: filter === 'open',
    only_emergency: filter === 'emergency',
  };
  return useQuery({
    queryKey: ['clinics', query],
    queryFn: async ({ signal }) => (await api.get('/clinics', { query, signal })).results,
    select: (clinics) => clinics.map((clinic) => expireStatus(clinic, now)),
    // The default of 5 minutes would drop the list while the user is on another screen, maybe without reception.
    gcTime: 2 * HOUR_MS,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => getRefreshDelayMs(state.data ?? [], state.dataUpdatedAt),
  });
}
