export { MissingScreen as default } from '@/navigation/MissingScreen';
