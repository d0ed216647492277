import { useDeviceCommand } from '@casita/client';
import type { Device } from '@casita/contracts';
import { Badge } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';

const PHASE_TONES = { pending: 'warning', set: 'success', failed: 'danger' } as const;

/** Renders nothing for an online device without a recent command. */
export function DeviceStatusBadge({ device }: { device: Device }): ReactNode {
  const { getText } = useLocale();
  const { phase } = useDeviceCommand(device);
  if (phase) return <Badge label={getText(`device.${phase}`)} tone={PHASE_TONES[phase]} />;
  return device.online ? null : <Badge label={getText('device.offline')} tone="neutral" />;
}
