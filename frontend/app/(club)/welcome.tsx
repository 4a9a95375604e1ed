export { WelcomeScreen as default } from '@/firstSteps/WelcomeScreen';
