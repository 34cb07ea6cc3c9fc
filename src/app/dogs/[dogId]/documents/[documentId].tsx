export { DocumentScreen as default } from '@/features/health';
