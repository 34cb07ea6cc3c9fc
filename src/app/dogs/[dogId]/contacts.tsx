export { ContactsScreen as default } from '@/features/nearby-help';
