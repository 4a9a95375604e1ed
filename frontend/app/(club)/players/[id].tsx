export { PlayerScreen as default } from '@/feedback/PlayerScreen';
