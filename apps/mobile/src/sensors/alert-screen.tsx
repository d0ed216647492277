import {
  getErrorCode,
  useAcknowledgeEvent,
  useConnectionStatus,
  useDevice,
  useSensorEvent,
} from '@casita/client';
import { isHazardValue, type SensorEvent } from '@casita/contracts';
import { Badge, Banner, Button, Card, Row, Text } from '@casita/ui';
import { useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { ConnectionBanner } from '../components/connection-status';
import { ErrorBanner } from '../components/error-banner';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Screen } from '../components/screen';
import { UnitHeader } from '../components/unit-header';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { EmergencyBanner } from './emergency-banner';
import { describeEvent, describeSensorStatus } from './sensor-status';

function DetailRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Row accessible gap="sm" style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
      <Text tone="muted">{label}</Text>
      {children}
    </Row>
  );
}

function Acknowledgement({ event }: { event: SensorEvent }): ReactNode {
  const { getText, formatDayAndTime } = useLocale();
  const acknowledgement = useAcknowledgeEvent();
  const now = useNow();
  if (event.acknowledgedAt) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={getText('alert.acknowledged')}
        message={formatDayAndTime(event.acknowledgedAt, now)}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={acknowledgement.error} />
      <Button
        label={getText('alert.acknowledge')}
        variant="outlined"
        isBusy={acknowledgement.isPending}
        onPress={() => acknowledgement.mutate(event.id)}
      />
    </>
  );
}

function AlertDetails({ event }: { event: SensorEvent }): ReactNode {
  const locale = useLocale();
  const { getText, formatDayAndTime } = locale;
  const sensor = useDevice(event.deviceId).data;
  const isLive = useConnectionStatus() === 'live';
  const now = useNow();
  const title = describeEvent(locale, event);
  const hazardKind = event.kind !== 'contact' && isHazardValue(event.value) ? event.kind : null;
  return (
    <>
      {hazardKind ? (
        <EmergencyBanner title={title} advice={getText(`alert.advice.${hazardKind}`)} />
      ) : (
        <UnitHeader title={title} />
      )}
      <ConnectionBanner />
      <Card>
        <DetailRow label={getText('alert.sensor')}>
          <Text variant="label">{event.deviceName}</Text>
        </DetailRow>
        <DetailRow label={getText('alert.time')}>
          <Text variant="label">{formatDayAndTime(event.occurredAt, now)}</Text>
        </DetailRow>
        {/* A cached state can be older than the alert, so it is not shown as current. */}
        {isLive && sensor?.type === 'sensor' && (
          <DetailRow label={getText('alert.rightNow')}>
            <Badge {...describeSensorStatus(locale, sensor)} />
          </DetailRow>
        )}
      </Card>
      <Acknowledgement event={event} />
      {hazardKind && (
        <Text variant="caption" tone="muted" isCentered>
          {getText('alert.acknowledgeHint')}
        </Text>
      )}
    </>
  );
}

export function AlertScreen(): ReactNode {
  const { getText } = useLocale();
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: 'contact' }>();
  const resource = useSensorEvent(id);
  // The call buttons must not wait for a slow or missing network.
  const needsGeneralAdvice =
    !resource.data && kind !== 'contact' && getErrorCode(resource.error) !== 'not_found';
  return (
    <Screen kind="detail">
      {needsGeneralAdvice && (
        <EmergencyBanner
          title={getText('alert.unknownTitle')}
          advice={getText('alert.advice.unknown')}
        />
      )}
      {resource.data ? (
        <AlertDetails event={resource.data} />
      ) : (
        <ResourcePlaceholder resource={resource} />
      )}
    </Screen>
  );
}
