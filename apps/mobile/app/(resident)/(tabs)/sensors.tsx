export { SensorsScreen as default } from '../../../src/sensors/sensors-screen';
