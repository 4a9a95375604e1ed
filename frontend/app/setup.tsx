export { SetupScreen as default } from '@/auth/SetupScreen';
