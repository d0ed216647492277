import { useLockActivity } from '@casita/client';
import type { LockDevice } from '@casita/contracts';
import { Card, EmptyState } from '@casita/ui';
import type { ReactNode } from 'react';
import { ListScreen } from '../components/list-screen';
import { ScreenHeader } from '../components/screen-header';
import { MissingDeviceScreen } from '../devices/missing-device-screen';
import { useRouteDevice } from '../devices/use-route-device';
import { useLocale } from '../i18n/locale-context';
import { ActivityRow } from './lock-activity';

function ActivityList({ lock }: { lock: LockDevice }): ReactNode {
  const { getText } = useLocale();
  const activity = useLockActivity(lock.id);
  return (
    <ListScreen
      kind="detail"
      list={activity}
      header={
        <ScreenHeader
          overline={lock.name}
          title={getText('activity.title')}
          subtitle={getText('activity.subtitle')}
        />
      }
      emptyState={<EmptyState icon="time-outline" title={getText('activity.empty')} />}
      renderItem={(entry) => (
        <Card>
          <ActivityRow entry={entry} />
        </Card>
      )}
    />
  );
}

export function LockActivityScreen(): ReactNode {
  const device = useRouteDevice();
  if (device.data?.type !== 'lock') return <MissingDeviceScreen resource={device} />;
  return <ActivityList lock={device.data} />;
}
