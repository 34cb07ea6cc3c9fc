export type { User } from './session';
export { useCurrentUser, useSession, useSessionActions } from './use-session';
