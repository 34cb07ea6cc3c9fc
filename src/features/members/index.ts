export { EndedAccessCard } from './ended-access-card';
export { InviteLinkScreen, JoinScreen } from './join-screen';
export { selectActiveMembers } from './member-list';
export { PackScreen } from './pack-screen';
export { useMemberAction } from './use-member-action';
