export { NearbyHelpScreen as default } from '@/features/nearby-help';
