import type { DeviceRow } from './devices.table';

export class DeviceChangedEvent {
  constructor(readonly device: DeviceRow) {}
}

/** A device was assigned to the unit or removed from it. */
export class DeviceListChangedEvent {
  constructor(readonly unitId: string) {}
}
