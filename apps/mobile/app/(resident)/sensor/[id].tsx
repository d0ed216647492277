export { SensorHistoryScreen as default } from '../../../src/sensors/sensor-history-screen';
