import { z } from 'zod';

const MAX_ERROR_COUNT = 50;
const MAX_QUOTED_VALUE_LENGTH = 40;

const sectionSchema = z.record(z.string(), z.unknown()).catch({});

export const bridgeInfoSchema = z.object({
  config: z.object({
    availability: sectionSchema,
    advanced: sectionSchema,
    device_options: sectionSchema,
    devices: z.record(z.string(), sectionSchema).catch({}),
  }),
});
type HubSettings = z.infer<typeof bridgeInfoSchema>['config'];
type Section = z.infer<typeof sectionSchema>;

function checkSettings(sectionName: string, section: Section, requiredValues: Section): string[] {
  return Object.entries(requiredValues)
    .filter(([name, requiredValue]) => section[name] !== requiredValue)
    .map(([name, requiredValue]) => {
      const received = String(JSON.stringify(section[name])).slice(0, MAX_QUOTED_VALUE_LENGTH);
      return `${sectionName}.${name} must be ${requiredValue}, received ${received}`;
    });
}

/** Lists the settings under which a report could be an echo or a replay, or could be lost. */
export function listConfigErrors(settings: HubSettings): string[] {
  const deviceOptions = { qos: 1, optimistic: false, retain: false };
  return [
    ...checkSettings('availability', settings.availability, { enabled: true }),
    ...checkSettings('advanced', settings.advanced, {
      cache_state: false,
      cache_state_send_on_startup: false,
      last_seen: 'ISO_8601',
    }),
    ...checkSettings(
      'device_options',
      { retain: false, ...settings.device_options },
      deviceOptions,
    ),
    // A device inherits every option that it does not override.
    ...Object.entries(settings.devices).flatMap(([address, overrides]) =>
      checkSettings(`devices.${address}`, { ...deviceOptions, ...overrides }, deviceOptions),
    ),
  ].slice(0, MAX_ERROR_COUNT);
}
