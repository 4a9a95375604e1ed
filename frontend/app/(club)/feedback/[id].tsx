export { FeedbackScreen as default } from '@/story/FeedbackScreen';
