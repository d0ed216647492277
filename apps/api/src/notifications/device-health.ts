import { LOW_BATTERY_PCT, type PushTarget } from '@casita/contracts';
import { isBatteryLow } from '../devices/device-presenter';
import type { DeviceRow } from '../devices/devices.table';
import type { NotificationContent } from './notification-content';
import type { HealthIncident } from './notifications.table';

export const LOW_TEMPERATURE_C = 7;
// An incident ends above its starting threshold, so that a fluctuating value notifies once.
const RECOVERED_TEMPERATURE_C = LOW_TEMPERATURE_C + 2;
const RECOVERED_BATTERY_PCT = LOW_BATTERY_PCT + 10;

interface HealthCheck {
  content: NotificationContent & { type: HealthIncident['type'] };
  target: PushTarget;
  hasProblem: boolean;
  hasRecovered: boolean;
}

function checkBattery({ name, reading }: DeviceRow, target: PushTarget): HealthCheck {
  const { batteryLow, batteryPct } = reading;
  return {
    content: { type: 'low_battery', deviceName: name },
    target,
    hasProblem: isBatteryLow(reading),
    hasRecovered:
      batteryPct === undefined ? batteryLow === false : batteryPct >= RECOVERED_BATTERY_PCT,
  };
}

// A sensor that is unreachable because its hub is offline belongs to the hub's incident.
function checkAvailability({ id, name, connectivity }: DeviceRow): HealthCheck {
  return {
    content: { type: 'sensor_offline', deviceName: name },
    target: { sensorId: id },
    hasProblem: connectivity === 'device_offline',
    hasRecovered: connectivity === 'online',
  };
}

function checkTemperature({ id, name }: DeviceRow, currentC: number): HealthCheck {
  return {
    content: { type: 'low_temperature', deviceName: name, currentC },
    target: { thermostatId: id },
    hasProblem: currentC < LOW_TEMPERATURE_C,
    hasRecovered: currentC >= RECOVERED_TEMPERATURE_C,
  };
}

export function checkDeviceHealth(device: DeviceRow): HealthCheck[] {
  const { id, profile, reading } = device;
  switch (profile.type) {
    case 'lock':
      return [checkBattery(device, { lockId: id })];
    case 'sensor': {
      const batteryCheck = checkBattery(device, { sensorId: id });
      return profile.sensorKind === 'contact'
        ? [batteryCheck]
        : [batteryCheck, checkAvailability(device)];
    }
    case 'thermostat':
      return reading.currentC === undefined ? [] : [checkTemperature(device, reading.currentC)];
    default:
      return [];
  }
}
