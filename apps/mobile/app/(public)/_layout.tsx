export { PublicLayout as default } from '../../src/shell/public-layout';

export const unstable_settings = { anchor: 'welcome' };
