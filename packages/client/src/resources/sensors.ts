import { type SensorEvent, sensorEventSchema } from '@casita/contracts';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { applySensorEvent } from '../cache-updates';
import { useClient } from '../client-provider';
import { queryKeys } from '../query-keys';
import { fetchAlerts } from '../snapshot';
import { type PagedList, type Resource, usePagedList, useResource } from './resource';

/** Unacknowledged smoke, CO and flood events, newest first. */
export function useAlerts(): Resource<SensorEvent[]> {
  return useResource(queryKeys.alerts, fetchAlerts);
}

export function useSensorEvent(eventId: string): Resource<SensorEvent> {
  const { data, error, refetch } = useResource([...queryKeys.sensorEvent, eventId], (http) =>
    http.fetchJson(sensorEventSchema, 'GET', `/events/${encodeURIComponent(eventId)}`),
  );
  // An open alert is in the stored snapshot, so its advice is available offline.
  const openAlert = useAlerts().data?.find(({ id }) => id === eventId);
  return { data: data ?? openAlert, error, refetch };
}

export function useSensorHistory(sensorId: string): PagedList<SensorEvent> {
  return usePagedList(
    [...queryKeys.sensorHistory, sensorId],
    sensorEventSchema,
    `/sensors/${sensorId}/events`,
  );
}

export function useAcknowledgeEvent(): UseMutationResult<SensorEvent, Error, string> {
  const { http, queryClient } = useClient();
  return useMutation({
    mutationFn: (eventId) => http.fetchJson(sensorEventSchema, 'POST', `/events/${eventId}/ack`),
    onSuccess: (event) => applySensorEvent(queryClient, event),
  });
}
