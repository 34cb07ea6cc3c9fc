export { PasskeysScreen as default } from '@/features/settings';
