export { RulesScreen as default } from '@/privacy/RulesScreen';
