import {
  type Device,
  deviceSchema,
  type Resident,
  residentSchema,
  type SensorEvent,
  sensorEventSchema,
  type Unit,
  unitSchema,
} from '@casita/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { selectNewerDevice } from './cache-updates';
import type { HttpClient } from './http-client';
import { queryKeys } from './query-keys';

/** Everything that Home shows. */
interface Snapshot {
  resident: Resident;
  unit: Unit;
  devices: Device[];
  alerts: SensorEvent[];
}

export function fetchResident(http: HttpClient): Promise<Resident> {
  return http.fetchJson(residentSchema, 'GET', '/me');
}

export function fetchUnit(http: HttpClient): Promise<Unit> {
  return http.fetchJson(unitSchema, 'GET', '/unit');
}

export function fetchDevices(http: HttpClient): Promise<Device[]> {
  return http.fetchJson(deviceSchema.array(), 'GET', '/devices');
}

export function fetchAlerts(http: HttpClient): Promise<SensorEvent[]> {
  return http.fetchJson(sensorEventSchema.array(), 'GET', '/alerts');
}

export async function fetchSnapshot(http: HttpClient): Promise<Snapshot> {
  const [resident, unit, devices, alerts] = await Promise.all([
    fetchResident(http),
    fetchUnit(http),
    fetchDevices(http),
    fetchAlerts(http),
  ]);
  return { resident, unit, devices, alerts };
}

export function applySnapshot(
  queryClient: QueryClient,
  { resident, unit, devices, alerts }: Snapshot,
): void {
  void queryClient.cancelQueries({ queryKey: queryKeys.snapshot });
  queryClient.setQueryData(queryKeys.resident, resident);
  queryClient.setQueryData(queryKeys.unit, unit);
  queryClient.setQueryData(queryKeys.alerts, alerts);
  queryClient.setQueryData<Device[]>(queryKeys.devices, (cachedDevices) =>
    devices.map((device) =>
      selectNewerDevice(
        cachedDevices?.find(({ id }) => id === device.id),
        device,
      ),
    ),
  );
}
