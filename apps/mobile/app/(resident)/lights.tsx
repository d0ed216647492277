export { LightsScreen as default } from '../../src/lights/lights-screen';
