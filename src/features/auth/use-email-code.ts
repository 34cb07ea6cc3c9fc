import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError, useApi } from '@/core/api';
import { useSessionActions } from '@/core/auth';
import { getLanguage } from '@/core/i18n';

import { getSignInDetails } from './sign-in-details';

const RESEND_INTERVAL_SECONDS = 60;

export interface SentCode {
  email: string;
  /** In milliseconds since the epoch. */
  canResendAt: number;
}

/** Resolves too when the server still counts down from an earlier code, which then is the one to enter. */
export function useSendCode(): (email: string) => Promise<SentCode> {
  const api = useApi();

  async function requestCode(email: string): Promise<number> {
    try {
      await api.post('/auth/code', { body: { email, locale: getLanguage() } });
      return RESEND_INTERVAL_SECONDS;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'resend_too_early') {
        return Number(error.params.retry_after_seconds);
      }
      throw error;
    }
  }

  return async (email) => {
    const delaySeconds = await requestCode(email);
    return { email, canResendAt: Date.now() + delaySeconds * 1000 };
  };
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { signIn } = useSessionActions();
  return useMutation({
    mutationFn: async (code: string) =>
      signIn(await api.post('/auth/verify', { body: { email, code, ...getSignInDetails() } })),
  });
}
