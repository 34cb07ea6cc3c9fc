export { ReportScreen as default } from '@/features/clinic-pass';
