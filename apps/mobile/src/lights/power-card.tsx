import type { PowerDevice } from '@casita/contracts';
import { Card, ListRow, Toggle } from '@casita/ui';
import { memo, type ReactNode } from 'react';
import { DeviceStatusBadge } from '../devices/device-status-badge';
import { LevelSlider } from './level-slider';
import { usePowerControl } from './use-power-control';

export const PowerCard = memo(function PowerCard({ device }: { device: PowerDevice }): ReactNode {
  const { icon, tone, summary, levelPct, toggleProps, requestLevel } = usePowerControl(device);
  return (
    <Card>
      <ListRow
        icon={icon}
        tone={tone}
        title={device.name}
        subtitle={summary}
        badge={<DeviceStatusBadge device={device} />}
      >
        <Toggle {...toggleProps} />
      </ListRow>
      {device.type === 'dimmer' && (
        <LevelSlider
          deviceName={device.name}
          levelPct={levelPct ?? 0}
          isDisabled={toggleProps.isDisabled}
          onRelease={requestLevel}
        />
      )}
    </Card>
  );
});
