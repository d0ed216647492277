export { ResidentLayout as default } from '../../src/shell/resident-layout';

export const unstable_settings = { anchor: '(tabs)' };
