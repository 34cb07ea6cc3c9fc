export { MedicationScreen as default } from '@/features/medications';
