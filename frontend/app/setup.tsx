export { SetupScreen as default } from '@/firstSteps/SetupScreen';
