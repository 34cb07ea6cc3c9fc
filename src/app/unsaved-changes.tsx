export { FailedWritesScreen as default } from '@/features/sync-status';
