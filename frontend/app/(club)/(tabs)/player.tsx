export { PlayerTabScreen as default } from '@/coverage/PlayerTabScreen';
