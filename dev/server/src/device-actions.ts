import {
  DEVICE_BEHAVIORS,
  type SimulatedDevice,
  SimulatedNukiLock,
  SimulatedZigbeeDevice,
  SimulatedZigbeeLock,
} from '@casita/simulators';
import { z } from 'zod';

export const deviceActionSchema = z
  .object({
    behavior: z.enum(DEVICE_BEHAVIORS),
    isOnline: z.boolean(),
    batteryPct: z.number(),
    isJammed: z.boolean(),
    manualAction: z.enum(['lock', 'unlock']),
    keypadPin: z.string().trim(),
    reportedValues: z.record(z.string(), z.unknown()),
  })
  .partial();

/** Does to the simulated hardware what a person or a fault would. */
export function applyDeviceAction(
  device: SimulatedDevice,
  action: z.infer<typeof deviceActionSchema>,
): void {
  if (action.behavior) device.behavior = action.behavior;
  if (action.isOnline !== undefined) device.setOnline(action.isOnline);
  if (action.batteryPct !== undefined) device.setBatteryLevel(action.batteryPct);
  if (action.reportedValues && device instanceof SimulatedZigbeeDevice)
    device.reportValues(action.reportedValues);
  if (device instanceof SimulatedNukiLock || device instanceof SimulatedZigbeeLock) {
    device.isJammed = action.isJammed ?? device.isJammed;
    if (action.manualAction) device.operateManually(action.manualAction);
  }
  if (
    action.keypadPin &&
    device instanceof SimulatedZigbeeLock &&
    !device.enterPin(action.keypadPin)
  ) {
    throw new Error(`The lock rejected keypadPin ${action.keypadPin}`);
  }
}
