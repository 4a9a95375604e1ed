export { MissingScreen as default } from '@/navigation/onlyFor';
