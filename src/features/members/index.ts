export { InviteLinkScreen, JoinScreen } from './join-screen';
export { selectActiveMembers } from './member-list';
export { PackScreen } from './pack-screen';
export { useMemberActions } from './use-member-actions';
