import { useDevice, useDeviceReferences, useResident } from '@casita/client';
import type { DeviceType } from '@casita/contracts';
import { EmptyState, spacing } from '@casita/ui';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Section } from '../components/section';
import type { TextKey } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { PowerTile, SensorTile } from './device-tiles';
import { LockCard } from './lock-card';
import { ThermostatCard } from './thermostat-card';

const MIN_TWO_COLUMN_WIDTH = 380;
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

const GROUPS: Array<{ titleKey: TextKey; types: DeviceType[]; hasTiles: boolean }> = [
  { titleKey: 'home.climate', types: ['thermostat'], hasTiles: false },
  { titleKey: 'home.access', types: ['lock'], hasTiles: false },
  { titleKey: 'lights.title', types: ['dimmer', 'switch', 'outlet'], hasTiles: true },
  { titleKey: 'tabs.sensors', types: ['sensor'], hasTiles: true },
];

/** Subscribes to one device, so that a state change renders only its own card. */
function DeviceCard({ deviceId }: { deviceId: string }): ReactNode {
  const device = useDevice(deviceId).data;
  if (!device) return null;
  switch (device.type) {
    case 'thermostat':
      return <ThermostatCard thermostat={device} />;
    case 'lock':
      return <LockCard lock={device} />;
    case 'sensor':
      return <SensorTile sensor={device} />;
    default:
      return <PowerTile device={device} />;
  }
}

function NoDevices(): ReactNode {
  const { getText, formatDate } = useLocale();
  const resident = useResident().data;
  const now = useNow();
  // createdAt is the server's time, so a phone with a slow clock does not invent a future move-in.
  if (resident && Date.parse(resident.moveInAt) > Math.max(now, Date.parse(resident.createdAt))) {
    const title = getText('home.moveIn', { date: formatDate(resident.moveInAt) });
    return (
      <EmptyState icon="calendar-outline" title={title} message={getText('home.moveInHint')} />
    );
  }
  return <EmptyState icon="home-outline" title={getText('home.empty')} />;
}

export function DeviceGroups(): ReactNode {
  const { getText } = useLocale();
  const references = useDeviceReferences();
  const { width, fontScale } = useWindowDimensions();
  const fitsTwoColumns = width >= MIN_TWO_COLUMN_WIDTH && fontScale <= MAX_TWO_COLUMN_FONT_SCALE;

  const devices = references.data;
  if (!devices) return <ResourcePlaceholder resource={references} />;
  if (devices.length === 0) return <NoDevices />;

  return GROUPS.map(({ titleKey, types, hasTiles }) => {
    const groupDevices = devices.filter(({ type }) => types.includes(type));
    if (groupDevices.length === 0) return null;
    return (
      <Section key={titleKey} title={getText(titleKey)}>
        <View style={styles.grid}>
          {groupDevices.map(({ id }) => (
            <View
              key={id}
              style={[styles.cell, { width: hasTiles && fitsTwoColumns ? '50%' : '100%' }]}
            >
              <DeviceCard deviceId={id} />
            </View>
          ))}
        </View>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
