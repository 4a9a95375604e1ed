export { NewConversationScreen as default } from '@/messages/NewConversationScreen';
