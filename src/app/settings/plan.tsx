export { PlanScreen as default } from '@/features/settings';
