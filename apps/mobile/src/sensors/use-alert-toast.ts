import { useAlerts } from '@casita/client';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../components/toast';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { describeEvent } from './sensor-status';

const PATHNAMES_WITH_ALERT_BANNERS = ['/', '/sensors'];

/** Shows a new hazard on the other screens, also when pushes cannot reach this phone. */
export function useAlertToast(): void {
  const locale = useLocale();
  const alerts = useAlerts().data;
  const knownAlerts = useRef(alerts);
  const hasAlertBanners = PATHNAMES_WITH_ALERT_BANNERS.includes(usePathname());

  useEffect(() => {
    const newAlert = alerts?.find(
      ({ id }) => !knownAlerts.current?.some((known) => known.id === id),
    );
    knownAlerts.current = alerts;
    if (!newAlert) return;

    const message = joinDetails(describeEvent(locale, newAlert), newAlert.deviceName);
    if (hasAlertBanners) AccessibilityInfo.announceForAccessibility(message);
    else showToast('error', message);
  }, [alerts, locale, hasAlertBanners]);
}
