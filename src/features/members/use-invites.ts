import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi, type Schemas } from '@/core/api';

import type { AccessValues } from './access-sheet';

export type Invite = Schemas['Invite'];

export interface Invites {
  /** The open invites, newest first. */
  query: UseQueryResult<Invite[]>;
  creation: UseMutationResult<unknown, Error, AccessValues>;
  revocation: UseMutationResult<unknown, Error, Invite>;
}

/** Invites are never synced, so the list is fetched again whenever `memberCount` shows that one was used. */
export function useInvites(dogId: string, memberCount: number): Invites {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { dog_id: dogId };
  const refetchInvites = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ['invites', dogId] });

  return {
    query: useQuery({
      queryKey: ['invites', dogId, memberCount],
      // A cached list may hold a code that has been used since.
      gcTime: 0,
      queryFn: async ({ signal }) => (await api.get('/dogs/{dog_id}/invites', { path, signal })).results,
    }),
    creation: useMutation({
      mutationFn: ({ endsOn, otherDogIds }: AccessValues) =>
        api.post('/dogs/{dog_id}/invites', { path, body: { ends_on: endsOn, other_dog_ids: otherDogIds } }),
      onSuccess: refetchInvites,
    }),
    revocation: useMutation({
      mutationFn: ({ id }: Invite) => api.delete('/dogs/{dog_id}/invites/{id}', { path: { ...path, id } }),
      onSuccess: refetchInvites,
    }),
  };
}
