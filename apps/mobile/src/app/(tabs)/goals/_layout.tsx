export { ScreenStack as default } from '@/platform/screen-stack';

export const unstable_settings = { anchor: 'index' };
