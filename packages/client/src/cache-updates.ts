import {
  type Device,
  isHazardValue,
  type SensorEvent,
  type ServerMessage,
  type Ticket,
  type TicketMessage,
} from '@casita/contracts';
import type { InfiniteData, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';
import { queryKeys } from './query-keys';

const INVALIDATED_QUERY_KEYS: Record<string, QueryKey> = {
  sessions: queryKeys.sessions,
  lock_access: queryKeys.guestPins,
  lock_activity: queryKeys.lockActivity,
};

/** Cancels first, because a request that is in flight may have been answered before the change. */
export async function restartQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function selectNewerDevice(cached: Device | undefined, received: Device): Device {
  return cached && cached.stateVersion > received.stateVersion ? cached : received;
}

function updateLoadedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
  // setQueryData marks the query as fresh, which must not hide changes that it missed earlier.
  const isOutdated =
    state?.isInvalidated || state?.fetchStatus === 'fetching' || state?.status === 'error';
  if (isOutdated) void restartQueries(queryClient, { queryKey });
}

function applyDevice(queryClient: QueryClient, device: Device): void {
  updateLoadedQuery<Device[]>(queryClient, queryKeys.devices, (devices) =>
    devices.map((cached) => (cached.id === device.id ? selectNewerDevice(cached, device) : cached)),
  );
}

export function applySensorEvent(queryClient: QueryClient, event: SensorEvent): void {
  const isOpenAlert = isHazardValue(event.value) && event.acknowledgedAt === null;
  queryClient.setQueryData([...queryKeys.sensorEvent, event.id], event);
  updateLoadedQuery<SensorEvent[]>(queryClient, queryKeys.alerts, (alerts) => {
    const otherAlerts = alerts.filter(({ id }) => id !== event.id);
    return isOpenAlert ? [event, ...otherAlerts] : otherAlerts;
  });
  void restartQueries(queryClient, { queryKey: [...queryKeys.sensorHistory, event.deviceId] });
}

export function applyTicket(queryClient: QueryClient, ticket: Ticket): void {
  updateLoadedQuery<Ticket[]>(queryClient, queryKeys.tickets, (tickets) => {
    const hasNewerCopy = tickets.some(
      ({ id, updatedAt }) => id === ticket.id && updatedAt > ticket.updatedAt,
    );
    return hasNewerCopy ? tickets : [ticket, ...tickets.filter(({ id }) => id !== ticket.id)];
  });
}

function applyTicketMessage(queryClient: QueryClient, message: TicketMessage): void {
  const queryKey = [...queryKeys.ticketMessages, message.ticketId];
  updateLoadedQuery<InfiniteData<TicketMessage[]>>(queryClient, queryKey, (data) => {
    if (data.pages.flat().some(({ id }) => id === message.id)) return data;
    const [newestPage = [], ...olderPages] = data.pages;
    return { ...data, pages: [[message, ...newestPage], ...olderPages] };
  });
}

/** Applying a message twice has the same effect as applying it once. */
export function applyServerMessage(queryClient: QueryClient, message: ServerMessage): void {
  switch (message.type) {
    case 'device.state':
      applyDevice(queryClient, message.device);
      break;
    case 'unit.update':
      queryClient.setQueryData(queryKeys.unit, message.unit);
      break;
    case 'sensor.event':
      applySensorEvent(queryClient, message.event);
      break;
    case 'ticket.update':
      applyTicket(queryClient, message.ticket);
      break;
    case 'ticket.message':
      applyTicketMessage(queryClient, message.message);
      break;
    case 'invalidate': {
      const queryKey = INVALIDATED_QUERY_KEYS[message.resource];
      if (queryKey) void restartQueries(queryClient, { queryKey });
    }
  }
}
