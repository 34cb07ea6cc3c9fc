import { useSession } from '@/core/auth';

/** False during sign-up too, which ends when the account has a display name. */
export function useIsSignedIn(): boolean {
  return Boolean(useSession().user?.display_name);
}
