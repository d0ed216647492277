import type { LockDevice, ThermostatDevice } from '@casita/contracts';
import {
  Card,
  Column,
  IconCircle,
  type IconName,
  Row,
  spacing,
  type Tone,
  Touchable,
} from '@casita/ui';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DeviceStatusBadge } from '../devices/device-status-badge';

const MIN_SUMMARY_WIDTH = 125;

interface QuickActionCardProps extends PropsWithChildren {
  device: ThermostatDevice | LockDevice;
  icon: IconName;
  tone: Tone;
  action: ReactNode;
  footer?: ReactNode;
}

/** A full-width card. `action` moves below the summary when the two do not fit side by side. */
export function QuickActionCard({
  device,
  icon,
  tone,
  action,
  footer,
  children,
}: QuickActionCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <Row gap="sm" style={styles.row}>
        <Touchable
          onPress={() => router.push(`/${device.type}/${device.id}`)}
          containerStyle={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_SUMMARY_WIDTH * fontScale }}
        >
          <Row>
            <IconCircle name={icon} tone={tone} />
            <Column isFlexible>{children}</Column>
          </Row>
        </Touchable>
        {action}
      </Row>
      {footer}
      {/* On the card's edge, so that it does not move the controls when it appears. */}
      <View style={styles.badge}>
        <DeviceStatusBadge device={device} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  badge: { position: 'absolute', top: -spacing.md, right: spacing.xl },
});
