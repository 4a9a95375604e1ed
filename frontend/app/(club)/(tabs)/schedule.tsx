export { ScheduleScreen as default } from '@/schedule/ScheduleScreen';
