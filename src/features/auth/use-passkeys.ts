import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { ApiError, useApi } from '@/core/api';
import { useSession, useSessionActions } from '@/core/auth';
import { useServices } from '@/core/services';

import { getSignInDetails } from './sign-in-details';

export const PASSKEYS_QUERY_KEY = ['passkeys'];

/** The result is false when the user cancels the system's prompt. */
type PasskeyMutation = UseMutationResult<boolean, Error, void>;

function createErrorThrower(code: string): () => never {
  return () => {
    throw new ApiError({ status: null, code });
  };
}

export function useRegisterPasskey(): PasskeyMutation {
  const api = useApi();
  const queryClient = useQueryClient();
  const { passkeys } = useServices();
  return useMutation({
    async mutationFn() {
      const { challenge_id, options } = await api.post('/auth/passkeys/registration-options');
      const credential = await passkeys
        .createCredential(options)
        .catch(createErrorThrower('passkey_not_created'));
      if (!credential) {
        return false;
      }
      await api.post('/auth/passkeys', { body: { challenge_id, credential } });
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
      return true;
    },
  });
}

export function usePasskeySignIn(): PasskeyMutation {
  const api = useApi();
  const { passkeys } = useServices();
  const { user: currentUser } = useSession();
  const { signIn } = useSessionActions();
  return useMutation({
    async mutationFn() {
      const { challenge_id, options } = await api.post('/auth/passkeys/sign-in-options');
      const credential = await passkeys.getCredential(options).catch(createErrorThrower('passkey_not_found'));
      if (!credential) {
        return false;
      }
      const session = await api.post('/auth/passkeys/sign-in', {
        body: { challenge_id, credential, ...getSignInDetails() },
      });
      // After an expired token, another account's passkey would erase the current user's unsent writes.
      if (currentUser && currentUser.email !== session.user.email) {
        const headers = { Authorization: `Bearer ${session.token}` };
        await api.sendRequest({ method: 'post', path: '/auth/sign-out', headers });
        throw new ApiError({ status: null, code: 'passkey_of_other_account' });
      }
      await signIn(session);
      return true;
    },
  });
}
