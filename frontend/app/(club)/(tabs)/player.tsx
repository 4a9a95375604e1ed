export { PlayerTabScreen as default } from '@/feedback/PlayerTabScreen';
