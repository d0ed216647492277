import {
  useConnectionStatus,
  useResident,
  useSavePreferences,
  useSendTestAlert,
} from '@casita/client';
import { type SensorKind, sensorKindSchema } from '@casita/contracts';
import { Button, Card, ListRow, Text, Toggle } from '@casita/ui';
import type { ReactNode } from 'react';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Section } from '../components/section';
import { showToast, useErrorToast } from '../components/toast';
import { useLocale } from '../i18n/locale-context';
import { PushStatusBanner } from '../notifications/push-status-banner';
import { SENSOR_ICONS } from '../sensors/sensor-status';

/** `isEnabled` is the server's value: the toggle moves only after the server has saved it. */
function NotificationToggle({
  kind,
  isEnabled,
}: {
  kind: SensorKind;
  isEnabled: boolean;
}): ReactNode {
  const { getText } = useLocale();
  const isLive = useConnectionStatus() === 'live';
  const save = useSavePreferences();
  const showError = useErrorToast();
  const isMandatory = kind === 'smoke' || kind === 'co';
  const label = getText(`sensors.kinds.${kind}`);
  return (
    <ListRow
      icon={SENSOR_ICONS[kind]}
      title={label}
      subtitle={isMandatory ? getText('settings.alwaysOn') : undefined}
    >
      <Toggle
        accessibilityLabel={label}
        isOn={isEnabled}
        isDisabled={isMandatory || !isLive || save.isPending}
        onChange={(isOn) =>
          save.mutate({ notifications: { [kind]: isOn } }, { onError: showError })
        }
      />
    </ListRow>
  );
}

export function NotificationSettings(): ReactNode {
  const { getText } = useLocale();
  const resident = useResident();
  const status = useConnectionStatus();
  const testAlert = useSendTestAlert();
  const showError = useErrorToast();
  const notifications = resident.data?.notifications;

  function sendTestAlert(): void {
    testAlert.mutate(undefined, {
      onSuccess: () => showToast('success', getText('settings.testAlertSent')),
      onError: showError,
    });
  }

  return (
    <Section title={getText('settings.notifications')}>
      <PushStatusBanner />
      {notifications ? (
        <Card>
          {sensorKindSchema.options.map((kind) => (
            <NotificationToggle key={kind} kind={kind} isEnabled={notifications[kind]} />
          ))}
          {status === 'stale' && (
            <Text variant="small" tone="warning">
              {getText('settings.offlineHint')}
            </Text>
          )}
          <Button
            label={getText('settings.testAlert')}
            icon="notifications-outline"
            variant="tonal"
            isCompact
            isBusy={testAlert.isPending}
            isDisabled={status !== 'live'}
            onPress={sendTestAlert}
          />
        </Card>
      ) : (
        <ResourcePlaceholder resource={resident} />
      )}
    </Section>
  );
}
