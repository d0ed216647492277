import { useSensorHistory } from '@casita/client';
import { isAlertValue, type SensorDevice, type SensorEvent } from '@casita/contracts';
import { Badge, Card, EmptyState, LinkCard, ListRow, Text } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConnectionBanner } from '../components/connection-status';
import { ListScreen } from '../components/list-screen';
import { ScreenHeader } from '../components/screen-header';
import { describeBattery, describeLastReport } from '../devices/device-text';
import { MissingDeviceScreen } from '../devices/missing-device-screen';
import { openProblemReport, ReportProblemLink } from '../devices/report-problem-link';
import { useRouteDevice } from '../devices/use-route-device';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { describeEvent, describeSensorStatus, getValueTone, SENSOR_ICONS } from './sensor-status';

function EventCard({ event }: { event: SensorEvent }): ReactNode {
  const locale = useLocale();
  const rowProps = {
    icon: SENSOR_ICONS[event.kind],
    tone: getValueTone(event.value),
    title: describeEvent(locale, event),
    subtitle: locale.formatDayAndTime(event.occurredAt, useNow()),
  };
  if (isAlertValue(event.value))
    return <LinkCard {...rowProps} onPress={() => router.push(`/alert/${event.id}`)} />;
  return (
    <Card>
      <ListRow {...rowProps} />
    </Card>
  );
}

function SensorHistory({ sensor }: { sensor: SensorDevice }): ReactNode {
  const locale = useLocale();
  const { getText } = locale;
  const history = useSensorHistory(sensor.id);
  const subtitle = joinDetails(
    describeBattery(locale, sensor),
    describeLastReport(locale, sensor, useNow()),
  );
  return (
    <ListScreen
      kind="detail"
      list={history}
      header={
        <>
          <ScreenHeader
            overline={getText(`sensors.kinds.${sensor.state.kind}`)}
            title={sensor.name}
            subtitle={subtitle}
          >
            <Badge {...describeSensorStatus(locale, sensor)} />
          </ScreenHeader>
          <ConnectionBanner />
          <ReportProblemLink onPress={() => openProblemReport(sensor.id)} />
          <Text variant="subheading" role="heading">
            {getText('sensors.history')}
          </Text>
        </>
      }
      emptyState={
        <EmptyState
          icon="time-outline"
          title={getText('sensors.noEvents')}
          message={getText('sensors.noEventsHint')}
        />
      }
      renderItem={(event) => <EventCard event={event} />}
    />
  );
}

export function SensorHistoryScreen(): ReactNode {
  const device = useRouteDevice();
  if (device.data?.type !== 'sensor') return <MissingDeviceScreen resource={device} />;
  return <SensorHistory sensor={device.data} />;
}
