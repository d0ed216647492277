export { AlertScreen as default } from '../../../src/sensors/alert-screen';
