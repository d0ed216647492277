import { useDevices } from '@casita/client';
import type { Device, PowerDevice } from '@casita/contracts';
import { ActionSheet, Button, Column, EmptyState } from '@casita/ui';
import type { ReactNode } from 'react';
import { ConnectionBanner } from '../components/connection-status';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Screen } from '../components/screen';
import { UnitHeader } from '../components/unit-header';
import { useModalState } from '../components/use-modal-state';
import { openProblemReport, ReportProblemLink } from '../devices/report-problem-link';
import { useLocale } from '../i18n/locale-context';
import { PowerCard } from './power-card';

function isPowerDevice(device: Device): device is PowerDevice {
  return device.type === 'dimmer' || device.type === 'switch' || device.type === 'outlet';
}

function ProblemDevicePicker({ devices }: { devices: PowerDevice[] }): ReactNode {
  const { getText } = useLocale();
  const [isOpen, setIsOpen] = useModalState(false);

  function selectDevice(deviceId: string): void {
    setIsOpen(false);
    openProblemReport(deviceId);
  }
  return (
    <>
      <ReportProblemLink onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={getText('lights.whichDevice')}
          cancelLabel={getText('common.cancel')}
          onCancel={() => setIsOpen(false)}
        >
          {devices.map(({ id, name }) => (
            <Button key={id} label={name} variant="outlined" onPress={() => selectDevice(id)} />
          ))}
        </ActionSheet>
      )}
    </>
  );
}

export function LightsScreen(): ReactNode {
  const { getText } = useLocale();
  const resource = useDevices();
  const devices = resource.data?.filter(isPowerDevice) ?? [];
  const onCount = devices.filter(({ online, state }) => online && state.on).length;
  const hasDevices = devices.length > 0;
  return (
    <Screen kind="detail">
      <UnitHeader
        title={getText('lights.title')}
        subtitle={
          hasDevices
            ? getText('lights.onCount', { count: onCount, total: devices.length })
            : undefined
        }
      />
      <ConnectionBanner />
      {!resource.data && <ResourcePlaceholder resource={resource} />}
      {resource.data && !hasDevices && (
        <EmptyState icon="bulb-outline" title={getText('home.empty')} />
      )}
      {hasDevices && (
        <Column gap="md">
          {devices.map((device) => (
            <PowerCard key={device.id} device={device} />
          ))}
          <ProblemDevicePicker devices={devices} />
        </Column>
      )}
    </Screen>
  );
}
