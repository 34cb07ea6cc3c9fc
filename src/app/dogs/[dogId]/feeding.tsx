export { FeedingLogScreen as default } from '@/features/feeding';
