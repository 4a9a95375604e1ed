export { RemindersScreen as default } from '@/settings/RemindersScreen';
