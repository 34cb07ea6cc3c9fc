export { InviteLinkScreen as default } from '@/features/members';
