import type { ReadingField } from '../hub.types';

type BinaryValue = string | number | boolean;

/** Where a `DeviceReading` field is in a Zigbee2MQTT payload, as read from `exposes`. */
export interface PropertyBinding {
  property: string;
  /** The property for `set` and `get`, where it differs from `property`. */
  commandProperty?: string;
  isGettable: boolean;
  /** For a boolean field. The first value of each list is the one to write. */
  trueValues?: BinaryValue[];
  falseValues?: BinaryValue[];
  maxValue?: number;
}

export type PropertyBindings = Partial<Record<ReadingField, PropertyBinding>>;

export const DEFAULT_MAX_BRIGHTNESS = 254;

export function getCommandProperty(binding: PropertyBinding): string {
  return binding.commandProperty ?? binding.property;
}
