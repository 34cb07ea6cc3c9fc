import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi, type Schemas } from '@/core/api';

export type Place = Schemas['Place'];

const TYPING_DELAY_MS = 250;

export interface PlaceSearch {
  /** Undefined until the first response. */
  suggestions: Place[] | undefined;
  error: Error | null;
  retry: () => void;
  /** Resolves to the best match of the current text, without waiting for a pause in typing. */
  findBestMatch: () => Promise<Place | undefined>;
}

export function usePlaceSearch(text: string): PlaceSearch {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = text.trim();
  const [settledQuery, setSettledQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), query ? TYPING_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [query]);

  const buildOptions = (value: string) =>
    queryOptions({
      queryKey: ['places', value],
      queryFn: async () => (await api.get('/places', { query: { query: value } })).results,
      staleTime: Infinity,
    });
  const { data, error, refetch } = useQuery({
    ...buildOptions(settledQuery),
    enabled: settledQuery !== '',
    placeholderData: keepPreviousData,
  });

  return {
    suggestions: data,
    error,
    retry: () => void refetch(),
    async findBestMatch() {
      setSettledQuery(query);
      // A failure reaches the screen through `error`, since both calls share one cache entry.
      const places = query ? await queryClient.fetchQuery(buildOptions(query)).catch(() => []) : [];
      return places[0];
    },
  };
}
