import {
  isAlertValue,
  isHazardValue,
  SENSOR_VALUES,
  type SensorDevice,
  type SensorEvent,
  type SensorKind,
  type SensorValue,
} from '@casita/contracts';
import type { BadgeProps, IconName, Tone } from '@casita/ui';
import type { Locale } from '../i18n/locale';

export const SENSOR_ICONS: Record<SensorKind, IconName> = {
  contact: 'browsers-outline',
  flood: 'water-outline',
  smoke: 'flame-outline',
  co: 'cloud-outline',
};

export function getValueTone(value: SensorValue): Tone {
  if (isHazardValue(value)) return 'danger';
  return value === 'open' ? 'warning' : 'success';
}

/** An offline or silent sensor is never shown as normal, and an alarm stays visible when offline. */
export function describeSensorStatus(
  { getText }: Locale,
  { online, state }: SensorDevice,
): BadgeProps {
  const value = state.state && SENSOR_VALUES[state.kind][state.state];
  if (!online) {
    if (!value || !isHazardValue(value))
      return { label: getText('device.offline'), tone: 'neutral' };
    return {
      label: `${getText(`sensors.values.${value}`)}\n${getText('device.offline')}`,
      tone: 'danger',
    };
  }
  if (!value) return { label: getText('device.noReport'), tone: 'neutral' };
  return { label: getText(`sensors.values.${value}`), tone: getValueTone(value) };
}

export function describeEvent({ getText }: Locale, { kind, value, isTest }: SensorEvent): string {
  const title = getText(`sensors.events.${kind}.${isAlertValue(value) ? 'alert' : 'normal'}`);
  return isTest ? getText('sensors.selfTest', { title }) : title;
}
