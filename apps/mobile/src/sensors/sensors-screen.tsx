import { useClient, useDevices } from '@casita/client';
import type { SensorDevice } from '@casita/contracts';
import { Badge, Column, EmptyState, LinkCard } from '@casita/ui';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { ConnectionBanner } from '../components/connection-status';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Screen } from '../components/screen';
import { UnitHeader } from '../components/unit-header';
import { describeBattery, describeLastReport } from '../devices/device-text';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { AlertBanners } from './alert-banners';
import { describeSensorStatus, SENSOR_ICONS } from './sensor-status';

const SensorCard = memo(function SensorCard({ sensor }: { sensor: SensorDevice }): ReactNode {
  const locale = useLocale();
  const status = describeSensorStatus(locale, sensor);
  const details = joinDetails(
    locale.getText(`sensors.kinds.${sensor.state.kind}`),
    describeBattery(locale, sensor),
  );
  const lastReport = describeLastReport(locale, sensor, useNow());
  return (
    <LinkCard
      icon={SENSOR_ICONS[sensor.state.kind]}
      tone={status.tone}
      title={sensor.name}
      subtitle={lastReport ? `${details}\n${lastReport}` : details}
      badge={<Badge {...status} />}
      onPress={() => router.push(`/sensor/${sensor.id}`)}
    />
  );
});

export function SensorsScreen(): ReactNode {
  const { getText } = useLocale();
  const client = useClient();
  const resource = useDevices();
  const sensors = resource.data?.filter((device) => device.type === 'sensor');
  return (
    <Screen kind="tab" onRefresh={() => client.refreshData()}>
      <UnitHeader title={getText('tabs.sensors')} subtitle={getText('sensors.subtitle')} />
      <AlertBanners />
      <ConnectionBanner />
      {!sensors && <ResourcePlaceholder resource={resource} />}
      {sensors?.length === 0 && (
        <EmptyState icon="shield-checkmark-outline" title={getText('sensors.empty')} />
      )}
      <Column gap="md">
        {sensors?.map((sensor) => (
          <SensorCard key={sensor.id} sensor={sensor} />
        ))}
      </Column>
    </Screen>
  );
}
