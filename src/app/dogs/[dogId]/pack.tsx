export { PackScreen as default } from '@/features/members';
