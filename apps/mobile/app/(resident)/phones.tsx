export { PhonesScreen as default } from '../../src/settings/phones-screen';
