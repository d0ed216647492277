import { type Device, LOW_BATTERY_PCT, type PlatformDevice, toIsoString } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { BrokerConnection } from '../hub/broker-connection';
import type { DeviceReading } from '../hub/hub.types';
import type { DeviceRow } from './devices.table';
import { getAutoOffset, getModeRange, getReportedTarget } from './thermostat-state';

export function isBatteryLow({ batteryLow, batteryPct }: DeviceReading): boolean {
  return batteryLow === true || (batteryPct !== undefined && batteryPct <= LOW_BATTERY_PCT);
}

function getSensorState({ isAlert }: DeviceReading): 'normal' | 'alert' | null {
  if (isAlert === undefined) return null;
  return isAlert ? 'alert' : 'normal';
}

/** Converts device rows to their API representations. */
@Injectable()
export class DevicePresenter {
  constructor(private readonly broker: BrokerConnection) {}

  isOnline(row: DeviceRow): boolean {
    return this.broker.isSubscribed && row.connectivity === 'online';
  }

  toDevice(row: DeviceRow): Device {
    const { profile, reading, hasOpenCommand: pending } = row;
    const base = {
      id: row.id,
      unitId: row.unitId,
      name: row.name,
      online: this.isOnline(row),
      batteryPct: reading.batteryPct ?? null,
      batteryLow: isBatteryLow(reading),
      lastUpdateAt: toIsoString(row.lastUpdateAt),
      stateVersion: row.stateVersion,
    };
    switch (profile.type) {
      case 'thermostat': {
        const mode = reading.mode ?? null;
        const state = {
          mode,
          targetC: getReportedTarget(profile, reading),
          currentC: reading.currentC ?? null,
          humidityPct: reading.humidityPct ?? null,
          supportedModes: profile.supportedModes,
          autoRangeInsetC: getAutoOffset(profile),
          pending,
          ...getModeRange(profile, mode),
        };
        return { type: profile.type, state, ...base };
      }
      case 'switch':
      case 'outlet':
        return { type: profile.type, state: { on: reading.on ?? null, pending }, ...base };
      case 'dimmer': {
        const levelPct = reading.on === false ? 0 : (reading.levelPct ?? null);
        return {
          type: profile.type,
          state: { on: reading.on ?? null, levelPct, pending },
          ...base,
        };
      }
      case 'lock': {
        const state = {
          lockState: reading.lockState ?? 'unknown',
          jammed: reading.jammed ?? false,
          reportedAt: toIsoString(row.lockStateReportedAt),
          pending,
        };
        return { type: profile.type, state, ...base };
      }
      case 'sensor':
        return {
          type: profile.type,
          state: { kind: profile.sensorKind, state: getSensorState(reading) },
          ...base,
        };
    }
  }

  toPlatformDevice(row: DeviceRow): PlatformDevice {
    const { id, unitId, type, name, online, batteryPct } = this.toDevice(row);
    const { model, discoveryId, hardwareId } = row;
    return { id, unitId, type, name, model, discoveryId, hardwareId, online, batteryPct };
  }
}
