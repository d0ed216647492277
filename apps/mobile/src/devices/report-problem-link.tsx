import { LinkCard } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';

export function openProblemReport(deviceId: string): void {
  router.push({ pathname: '/new-ticket', params: { deviceId } });
}

export function ReportProblemLink({ onPress }: { onPress(): void }): ReactNode {
  const { getText } = useLocale();
  return (
    <LinkCard icon="help-buoy-outline" title={getText('device.reportProblem')} onPress={onPress} />
  );
}
