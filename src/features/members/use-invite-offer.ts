import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi, type Schemas } from '@/core/api';

import { INVITE_CODE_LENGTH } from './invite-code';

export type InviteOffer = Schemas['InviteOffer'];

/** Loads the offer once `code` is complete. */
export function useInviteOffer(code: string): UseQueryResult<InviteOffer> {
  const api = useApi();
  return useQuery({
    queryKey: ['invite-offer', code],
    enabled: code.length === INVITE_CODE_LENGTH,
    gcTime: 0,
    // Each request with a wrong code counts against the user's limit of failed attempts.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    queryFn: () => api.post('/invites/preview', { body: { code } }),
  });
}
