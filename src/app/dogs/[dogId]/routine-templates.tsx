export { RoutineTemplatesScreen as default } from '@/features/routines';
