import type { ThermostatMode } from '@casita/contracts';
import type { IconName, Tone } from '@casita/ui';

export const MODE_APPEARANCE: Record<ThermostatMode | 'unknown', { icon: IconName; tone: Tone }> = {
  cool: { icon: 'snow-outline', tone: 'info' },
  heat: { icon: 'flame-outline', tone: 'accent' },
  auto: { icon: 'sync-outline', tone: 'success' },
  off: { icon: 'power-outline', tone: 'neutral' },
  unknown: { icon: 'thermometer-outline', tone: 'neutral' },
};
