export { keepLinkForLater as redirectSystemPath } from '@/session/firstRun';
