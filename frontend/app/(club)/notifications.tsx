export { NotificationsScreen as default } from '@/push/NotificationsScreen';
