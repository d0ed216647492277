import type { Device, DeviceChange, DeviceType } from '@casita/contracts';
import { useStore } from 'zustand';
import { useClient } from '../client-provider';
import type { CommandProgress } from '../command-tracker';
import { queryKeys } from '../query-keys';
import { fetchDevices } from '../snapshot';
import { useConnectionStatus } from './connection';
import { type Resource, useResource } from './resource';

interface DeviceReference {
  id: string;
  type: DeviceType;
}

interface DeviceCommand {
  phase: CommandProgress['phase'] | undefined;
  /** The values to show in place of the reported ones. Undefined unless `phase` is `pending`. */
  pendingChange: DeviceChange | undefined;
  canControl: boolean;
  requestChange(change: DeviceChange, debounceMs?: number): void;
}

export function useDevices(): Resource<Device[]> {
  return useResource(queryKeys.devices, fetchDevices);
}

/** Changes only when a device is added or removed, not when its state changes. */
export function useDeviceReferences(): Resource<DeviceReference[]> {
  return useResource(queryKeys.devices, fetchDevices, (devices) =>
    devices.map(({ id, type }) => ({ id, type })),
  );
}

/** `data` is null when the unit has no such device. */
export function useDevice(deviceId: string | undefined): Resource<Device | null> {
  return useResource(
    queryKeys.devices,
    fetchDevices,
    (devices) => devices.find(({ id }) => id === deviceId) ?? null,
  );
}

export function useDeviceCommand(device: Device): DeviceCommand {
  const { commands } = useClient();
  const progress = useStore(
    commands.progressStore,
    (progressByDevice) => progressByDevice[device.id],
  );
  const isLive = useConnectionStatus() === 'live';
  return {
    phase: progress?.phase,
    pendingChange: progress?.phase === 'pending' ? progress.change : undefined,
    canControl: isLive && device.online,
    requestChange: (change, debounceMs) => commands.requestChange(device.id, change, debounceMs),
  };
}
