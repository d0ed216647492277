export { ThermostatScreen as default } from '../../../src/thermostat/thermostat-screen';
