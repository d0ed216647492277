import { useClient, useUnit } from '@casita/client';
import type { ReactNode } from 'react';
import { ConnectionBadge, ConnectionBanner } from '../components/connection-status';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { useLocale } from '../i18n/locale-context';
import { PushStatusBanner } from '../notifications/push-status-banner';
import { AlertBanners } from '../sensors/alert-banners';
import { DeviceGroups } from './device-groups';

export function HomeScreen(): ReactNode {
  const { getText } = useLocale();
  const client = useClient();
  const unit = useUnit().data;
  return (
    <Screen kind="tab" onRefresh={() => client.refreshData()}>
      <ScreenHeader overline={unit?.propertyName} title={unit?.label ?? getText('home.title')}>
        <ConnectionBadge />
      </ScreenHeader>
      <AlertBanners />
      <ConnectionBanner />
      <PushStatusBanner />
      <DeviceGroups />
    </Screen>
  );
}
