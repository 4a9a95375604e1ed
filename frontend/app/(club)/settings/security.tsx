export { SecurityScreen as default } from '@/auth/SecurityScreen';
