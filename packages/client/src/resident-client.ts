import type { Clock, Device, ServerMessage } from '@casita/contracts';
import { QueryClient } from '@tanstack/react-query';
import { applyServerMessage, restartQueries } from './cache-updates';
import { CommandTracker } from './command-tracker';
import { HttpClient, type SessionEndReason } from './http-client';
import { queryKeys } from './query-keys';
import { RealtimeConnection } from './realtime-connection';
import { applySnapshot, fetchSnapshot } from './snapshot';

export interface ResidentClientOptions {
  apiUrl: string;
  clock: Clock;
  token: string;
  unitId: string;
  createId(): string;
  onSessionEnded(reason: SessionEndReason): void;
  /** Called after every refetch of the snapshot. */
  onSynchronized(): void;
  onLockAccessChanged(): void;
}

/** Keeps the query cache equal to the server's state for one session. */
export class ResidentClient {
  readonly http: HttpClient;
  readonly connection: RealtimeConnection;
  readonly commands: CommandTracker;
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // The socket keeps data fresh, and each reconnection retries what failed.
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });

  /** For each refetch in flight, the socket messages that arrived after it started. */
  private readonly messageLogs = new Set<ServerMessage[]>();
  private startedSyncCount = 0;
  private appliedSyncNumber = 0;

  constructor(private readonly options: ResidentClientOptions) {
    this.http = new HttpClient({
      ...options,
      onUnreachable: () => this.connection.reconnectWithBackoff(),
    });
    this.commands = new CommandTracker({ ...options, http: this.http });
    this.connection = new RealtimeConnection({
      ...options,
      onSubscribed: () => this.synchronizeCache(),
      onMessage: (message) => this.handleMessage(message),
      // 4401 also closes a socket that subscribed too slowly, so only a REST answer signs out.
      onAuthorizationClose: () => void this.resynchronizeCache(),
    });
  }

  listCachedDevices(): Device[] {
    return this.queryClient.getQueryData<Device[]>(queryKeys.devices) ?? [];
  }

  /** Never rejects: a failure shows as the `stale` status. */
  async refreshData(): Promise<void> {
    if (this.connection.statusStore.getState() !== 'live') this.connection.openConnection();
    await this.resynchronizeCache();
  }

  enterBackground(): void {
    this.commands.flushDebouncedChanges();
    this.commands.suspendTimeouts();
    this.connection.closeConnection();
  }

  enterForeground(): void {
    this.commands.resumeTimeouts();
    this.connection.openConnection();
  }

  closeClient(): void {
    this.commands.stopTracking();
    this.connection.stopConnection();
    this.queryClient.clear();
  }

  private handleMessage(message: ServerMessage): void {
    for (const messageLog of this.messageLogs) messageLog.push(message);
    applyServerMessage(this.queryClient, message);
    if (message.type === 'heartbeat') this.recordSyncTime();
    if (message.type === 'command.update') this.commands.applyCommand(message.command);
    if (message.type !== 'invalidate') return;

    if (message.resource === 'me' || message.resource === 'devices') void this.resynchronizeCache();
    if (message.resource === 'lock_access') this.options.onLockAccessChanged();
  }

  private resynchronizeCache(): Promise<void> {
    return this.synchronizeCache().catch(() => this.connection.reconnectWithBackoff());
  }

  private async synchronizeCache(): Promise<void> {
    this.startedSyncCount += 1;
    const syncNumber = this.startedSyncCount;
    const messageLog: ServerMessage[] = [];
    this.messageLogs.add(messageLog);
    const snapshot = await fetchSnapshot(this.http).finally(() =>
      this.messageLogs.delete(messageLog),
    );
    if (syncNumber < this.appliedSyncNumber) return;

    this.appliedSyncNumber = syncNumber;
    applySnapshot(this.queryClient, snapshot);
    // The snapshot can be older than these messages, one of which can be an alarm.
    for (const message of messageLog) applyServerMessage(this.queryClient, message);
    this.recordSyncTime();
    void restartQueries(this.queryClient, {
      predicate: ({ queryKey }) => queryKey[0] !== queryKeys.snapshot[0],
    });
    void this.commands.refreshOpenCommands();
    this.options.onSynchronized();
  }

  private recordSyncTime(): void {
    this.queryClient.setQueryData(queryKeys.lastSyncedAt, this.options.clock.now());
  }
}
