export { AddDogScreen as default } from '@/features/dogs';
