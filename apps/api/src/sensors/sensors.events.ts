import type { SensorEvent } from '@casita/contracts';

/** A sensor event was recorded or acknowledged. */
export class SensorEventChangedEvent {
  constructor(
    readonly unitId: string,
    readonly event: SensorEvent,
  ) {}
}
