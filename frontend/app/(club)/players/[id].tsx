export { PlayerScreen as default } from '@/story/PlayerScreen';
