export { NestedStack as default } from '@/ui';
