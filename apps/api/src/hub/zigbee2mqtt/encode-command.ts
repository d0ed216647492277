import type { FieldWrite, HubCommand, ReadingField } from '../hub.types';
import type { StatePayload } from './payload-schemas';
import {
  DEFAULT_MAX_BRIGHTNESS,
  getCommandProperty,
  type PropertyBinding,
  type PropertyBindings,
} from './property-bindings';

interface ZigbeeRequest {
  method: 'set' | 'get';
  payload: StatePayload;
}

function encodeValue(write: FieldWrite, binding: PropertyBinding): unknown {
  switch (write.field) {
    case 'on':
      return write.value ? binding.trueValues?.[0] : binding.falseValues?.[0];
    case 'lockState':
      return write.value === 'locked' ? binding.trueValues?.[0] : binding.falseValues?.[0];
    case 'levelPct':
      return Math.round((write.value / 100) * (binding.maxValue ?? DEFAULT_MAX_BRIGHTNESS));
    default:
      return write.value;
  }
}

/** Zigbee2MQTT applies the properties of one `set` in order. */
function encodeWrites(bindings: PropertyBindings, writes: FieldWrite[]): StatePayload {
  const payload: StatePayload = {};
  for (const write of writes) {
    const binding = bindings[write.field];
    if (binding) payload[getCommandProperty(binding)] = encodeValue(write, binding);
  }
  return payload;
}

function encodeRead(bindings: PropertyBindings, fields: ReadingField[] | undefined): StatePayload {
  const payload: StatePayload = {};
  for (const binding of fields ? fields.map((field) => bindings[field]) : Object.values(bindings)) {
    if (binding?.isGettable) payload[getCommandProperty(binding)] = '';
  }
  return payload;
}

export function encodeZigbeeRequest(
  bindings: PropertyBindings,
  command: HubCommand,
): ZigbeeRequest {
  switch (command.type) {
    case 'write':
      return { method: 'set', payload: encodeWrites(bindings, command.writes) };
    case 'read':
      return { method: 'get', payload: encodeRead(bindings, command.fields) };
    case 'write_pin_slot':
      return {
        method: 'set',
        payload: { pin_code: { user: command.slot, pin_code: command.pin } },
      };
    case 'read_pin_slot':
      return { method: 'get', payload: { pin_code: { user: command.slot } } };
  }
}
