export { EventScreen as default } from '@/schedule/EventScreen';
