export { ScreenStack as default } from '@/shell/screen-stack';

export const unstable_settings = { anchor: 'index' };
