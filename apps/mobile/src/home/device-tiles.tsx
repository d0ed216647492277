import type { PowerDevice, SensorDevice } from '@casita/contracts';
import { Badge, Card, Column, IconCircle, Row, spacing, Text, Toggle, Touchable } from '@casita/ui';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceStatusBadge } from '../devices/device-status-badge';
import { useLocale } from '../i18n/locale-context';
import { usePowerControl } from '../lights/use-power-control';
import { describeSensorStatus, SENSOR_ICONS } from '../sensors/sensor-status';

function Tile({ path, children }: PropsWithChildren<{ path: string }>): ReactNode {
  return (
    <Touchable onPress={() => router.push(path)} containerStyle={styles.fill} style={styles.fill}>
      <Card style={styles.fill}>{children}</Card>
    </Touchable>
  );
}

export function PowerTile({ device }: { device: PowerDevice }): ReactNode {
  const { icon, tone, summary, toggleProps } = usePowerControl(device);
  return (
    <View style={styles.fill}>
      <Tile path="/lights">
        <IconCircle name={icon} tone={tone} />
        <Column>
          <Text variant="label">{device.name}</Text>
          <Row gap="xs" style={styles.statusRow}>
            <Text variant="caption" tone="muted">
              {summary}
            </Text>
            <DeviceStatusBadge device={device} />
          </Row>
        </Column>
      </Tile>
      {/* A sibling of the tile, because a screen reader cannot reach a control inside a button. */}
      <View style={styles.toggle}>
        <Toggle {...toggleProps} />
      </View>
    </View>
  );
}

export function SensorTile({ sensor }: { sensor: SensorDevice }): ReactNode {
  const locale = useLocale();
  const status = describeSensorStatus(locale, sensor);
  return (
    <Tile path={`/sensor/${sensor.id}`}>
      <Row gap="xs" style={styles.statusRow}>
        <IconCircle name={SENSOR_ICONS[sensor.state.kind]} tone={status.tone} />
        <Badge {...status} />
      </Row>
      <Column>
        <Text variant="label">{sensor.name}</Text>
        <Text variant="caption" tone={sensor.batteryLow ? 'warning' : 'muted'}>
          {locale.getText(
            sensor.batteryLow ? 'device.lowBattery' : `sensors.kinds.${sensor.state.kind}`,
          )}
        </Text>
      </Column>
    </Tile>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  statusRow: { minHeight: 24, flexWrap: 'wrap', justifyContent: 'space-between' },
  toggle: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
