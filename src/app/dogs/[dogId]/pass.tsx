export { PassScreen as default } from '@/features/clinic-pass';
