import type { PushTarget } from '@casita/contracts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../services/services-context';

function getTargetPath({
  eventId,
  isContactEvent,
  ticketId,
  lockId,
  sensorId,
  thermostatId,
}: PushTarget): string | null {
  if (eventId) return isContactEvent ? `/alert/${eventId}?kind=contact` : `/alert/${eventId}`;
  if (ticketId) return `/ticket/${ticketId}`;
  if (lockId) return `/lock/${lockId}`;
  if (sensorId) return `/sensor/${sensorId}`;
  if (thermostatId) return `/thermostat/${thermostatId}`;
  return null;
}

function openTarget(target: PushTarget): void {
  const path = getTargetPath(target);
  if (path) router.navigate(path);
  else if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Call where both the session and the router exist, since a launching tap is delivered at once. */
export function usePushNavigation(): void {
  const { push } = useServices();
  useEffect(() => push.onOpen(openTarget), [push]);
}
