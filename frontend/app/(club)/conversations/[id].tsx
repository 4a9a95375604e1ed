export { ConversationScreen as default } from '@/messages/ConversationScreen';
