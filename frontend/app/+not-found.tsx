export { MissingScreen as default } from '@/shell/onlyFor';
