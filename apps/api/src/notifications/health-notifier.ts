import { LOW_BATTERY_PCT, MINUTE_MS, SECOND_MS } from '@casita/contracts';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { eq, inArray, or, sql } from 'drizzle-orm';
import { AppClock } from '../common/app-clock';
import { Database } from '../database/database';
import { DeviceChangedEvent } from '../devices/devices.events';
import { devices } from '../devices/devices.table';
import { BrokerConnection } from '../hub/broker-connection';
import { HubsService } from '../hub/hubs.service';
import { checkDeviceHealth, LOW_TEMPERATURE_C } from './device-health';
import { HealthIncidentsService } from './health-incidents.service';
import { healthIncidents } from './notifications.table';

const HUB_OFFLINE_THRESHOLD_MS = 15 * MINUTE_MS;
/** After the API subscribes, the time that hubs get to reconnect and the backlog to arrive. */
const BROKER_SETTLING_MS = 2 * MINUTE_MS;
const HUB_CHECK_INTERVAL_MS = 10 * SECOND_MS;
const DEVICE_CHECK_INTERVAL_MS = 30 * MINUTE_MS;

/** Tells residents when a hub or device can no longer protect them. */
@Injectable()
export class HealthNotifier implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly broker: BrokerConnection,
    private readonly hubs: HubsService,
    private readonly incidents: HealthIncidentsService,
  ) {}

  onApplicationBootstrap(): void {
    const checkDevices = (): void => this.database.runTransaction(() => this.checkStoredDevices());
    checkDevices();
    this.clock.setInterval(checkDevices, DEVICE_CHECK_INTERVAL_MS);
    this.clock.setInterval(
      () => this.database.runTransaction(() => this.checkHubs()),
      HUB_CHECK_INTERVAL_MS,
    );
  }

  @OnEvent(DeviceChangedEvent.name)
  checkDevice({ device }: DeviceChangedEvent): void {
    for (const { content, target, hasProblem, hasRecovered } of checkDeviceHealth(device)) {
      const incident = { type: content.type, unitId: device.unitId, hardwareId: device.hardwareId };
      if (hasProblem) this.incidents.openIncident(incident, content, target);
      else if (hasRecovered) this.incidents.closeIncident(incident);
    }
  }

  /** Covers a problem that began in a vacant unit or just before a crash. Skips healthy devices. */
  private checkStoredDevices(): void {
    const { orm } = this.database;
    const candidates = orm
      .select()
      .from(devices)
      .where(
        or(
          eq(devices.connectivity, 'device_offline'),
          sql`${devices.reading} ->> 'batteryLow'`,
          sql`${devices.reading} ->> 'batteryPct' <= ${LOW_BATTERY_PCT}`,
          sql`${devices.reading} ->> 'currentC' < ${LOW_TEMPERATURE_C}`,
          inArray(
            devices.unitId,
            orm.select({ unitId: healthIncidents.unitId }).from(healthIncidents),
          ),
        ),
      )
      .all();
    for (const device of candidates) this.checkDevice({ device });
  }

  private checkHubs(): void {
    // Without the subscription, the API cannot tell whether a hub is offline.
    const { subscribedAt } = this.broker;
    if (subscribedAt === null) return;

    const now = this.clock.now();
    const unreachableHubs = this.hubs.listUnreachableHubs();
    const unreachableUnitIds = new Set(unreachableHubs.map(({ unitId }) => unitId));
    for (const incident of this.incidents.listIncidents('hub_offline')) {
      if (!unreachableUnitIds.has(incident.unitId))
        this.incidents.closeIncident(incident, { type: 'hub_recovered' });
    }

    if (now - subscribedAt < BROKER_SETTLING_MS) return;
    for (const { unitId, unreachableSince } of unreachableHubs) {
      if (now - (unreachableSince ?? now) < HUB_OFFLINE_THRESHOLD_MS) continue;
      this.incidents.openIncident(
        { type: 'hub_offline', unitId, hardwareId: '' },
        { type: 'hub_offline' },
        {},
      );
    }
  }
}
