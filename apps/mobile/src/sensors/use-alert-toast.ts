import { useAlerts } from '@casita/client';
import { useEffect, useRef } from 'react';
import { showToast } from '../components/toast';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { describeEvent } from './sensor-status';

/** Shows a new hazard on whatever screen is open, also when pushes cannot reach this phone. */
export function useAlertToast(): void {
  const locale = useLocale();
  const alerts = useAlerts().data;
  const knownAlerts = useRef(alerts);

  useEffect(() => {
    const newAlert = alerts?.find(
      ({ id }) => !knownAlerts.current?.some((known) => known.id === id),
    );
    knownAlerts.current = alerts;
    if (newAlert)
      showToast('error', joinDetails(describeEvent(locale, newAlert), newAlert.deviceName));
  }, [alerts, locale]);
}
