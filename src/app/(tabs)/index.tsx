export { DogListScreen as default } from '@/features/dashboard';
