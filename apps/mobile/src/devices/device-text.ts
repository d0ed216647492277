import type { Device } from '@casita/contracts';
import type { Locale } from '../i18n/locale';

export function describeBattery(
  { getText, formatPercent }: Locale,
  { batteryPct, batteryLow }: Device,
): string | null {
  const label = getText(batteryLow ? 'device.lowBattery' : 'device.battery');
  if (batteryPct !== null) return `${label} ${formatPercent(batteryPct)}`;
  return batteryLow ? label : null;
}

export function describeLastReport(
  { getText, formatTimeAgo }: Locale,
  { lastUpdateAt }: Device,
  nowMs: number,
): string | null {
  return (
    lastUpdateAt && getText('device.lastReport', { timeAgo: formatTimeAgo(lastUpdateAt, nowMs) })
  );
}
