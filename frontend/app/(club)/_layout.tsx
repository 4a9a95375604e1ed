export { ClubLayout as default } from '@/shell/ClubLayout';

export const unstable_settings = { anchor: '(tabs)' };
