import type { LockDevice } from '@casita/contracts';
import { Banner } from '@casita/ui';
import type { ReactNode } from 'react';
import { ConnectionBanner } from '../components/connection-status';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { describeBattery } from '../devices/device-text';
import { MissingDeviceScreen } from '../devices/missing-device-screen';
import { openProblemReport, ReportProblemLink } from '../devices/report-problem-link';
import { useRouteDevice } from '../devices/use-route-device';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { GuestPinsSection } from './guest-pins-section';
import { RecentActivity } from './lock-activity';
import { LockSummaryCard } from './lock-summary-card';
import { PinCard } from './pin-card';
import { type LockControl, useLockControl } from './use-lock-control';

function AccessBanner({
  access,
  accessStatus,
}: Pick<LockControl, 'access' | 'accessStatus'>): ReactNode {
  const { getText, formatDateTime } = useLocale();
  if (accessStatus === 'active' || accessStatus === 'unknown') return null;

  const message = access
    ? getText('lock.accessWindow', {
        start: formatDateTime(access.validFrom),
        end: formatDateTime(access.validTo),
      })
    : getText('lock.askForAccess');
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={getText(`lock.accessStatuses.${accessStatus}`)}
      message={message}
    />
  );
}

function LockDetails({ lock }: { lock: LockDevice }): ReactNode {
  const locale = useLocale();
  const { getText, formatDate } = locale;
  const control = useLockControl(lock);
  const activeAccess = control.accessStatus === 'active' ? control.access : null;
  const subtitle = joinDetails(
    describeBattery(locale, lock),
    activeAccess && getText('lock.accessUntil', { date: formatDate(activeAccess.validTo) }),
  );
  return (
    <Screen kind="detail">
      <ScreenHeader overline={getText('home.access')} title={lock.name} subtitle={subtitle} />
      <ConnectionBanner
        hint={activeAccess?.bleCapable ? getText('lock.bluetoothWorks') : undefined}
      />
      <AccessBanner access={control.access} accessStatus={control.accessStatus} />
      <LockSummaryCard lock={lock} control={control} />
      {activeAccess && <PinCard access={activeAccess} />}
      {activeAccess && activeAccess.pinStatus !== 'external' && <GuestPinsSection lock={lock} />}
      <RecentActivity lockId={lock.id} />
      <ReportProblemLink onPress={() => openProblemReport(lock.id)} />
    </Screen>
  );
}

export function LockScreen(): ReactNode {
  const device = useRouteDevice();
  if (device.data?.type !== 'lock') return <MissingDeviceScreen resource={device} />;
  return <LockDetails lock={device.data} />;
}
