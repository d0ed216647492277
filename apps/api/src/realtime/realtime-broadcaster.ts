import {
  CLOSE_CODE_INVALID_SESSION,
  CLOSE_CODE_WRONG_UNIT,
  type InvalidatedResource,
  type ServerMessage,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { CommandChangedEvent } from '../commands/commands.events';
import { AppClock } from '../common/app-clock';
import { DevicePresenter } from '../devices/device-presenter';
import { DeviceChangedEvent, DeviceListChangedEvent } from '../devices/devices.events';
import { BrokerStatusChangedEvent, HubStatusChangedEvent } from '../hub/hub.events';
import { LockAccessChangedEvent } from '../lock-access/lock-access.events';
import { LockActivityRecordedEvent } from '../lock-activity/lock-activity.events';
import { PreferencesChangedEvent, ResidentMovedOutEvent } from '../residents/residents.events';
import { SensorEventChangedEvent } from '../sensors/sensors.events';
import { SessionCreatedEvent, SessionEndedEvent } from '../sessions/sessions.events';
import { TicketChangedEvent, TicketMessageAddedEvent } from '../tickets/tickets.events';
import { UnitChangedEvent } from '../units/units.events';
import { UnitsService } from '../units/units.service';
import { type Subscription, Subscriptions } from './subscriptions';

function broadcastMessage(recipients: Subscription[], message: ServerMessage): void {
  for (const { socket } of recipients) socket.sendMessage(message);
}

function broadcastInvalidation(recipients: Subscription[], resource: InvalidatedResource): void {
  broadcastMessage(recipients, { type: 'invalidate', resource });
}

/** Sends each committed change to the sockets that may see it. */
@Injectable()
export class RealtimeBroadcaster {
  constructor(
    private readonly clock: AppClock,
    private readonly subscriptions: Subscriptions,
    private readonly units: UnitsService,
    private readonly presenter: DevicePresenter,
  ) {}

  @OnEvent(DeviceChangedEvent.name)
  sendDevice({ device }: DeviceChangedEvent): void {
    const recipients = this.subscriptions.listMovedIn(device.unitId, this.clock.now());
    if (recipients.length === 0) return;
    broadcastMessage(recipients, { type: 'device.state', device: this.presenter.toDevice(device) });
  }

  @OnEvent(DeviceListChangedEvent.name)
  invalidateDevices({ unitId }: DeviceListChangedEvent): void {
    broadcastInvalidation(this.subscriptions.listMovedIn(unitId, this.clock.now()), 'devices');
  }

  @OnEvent(UnitChangedEvent.name)
  @OnEvent(HubStatusChangedEvent.name)
  sendUnit({ unitId }: UnitChangedEvent | HubStatusChangedEvent): void {
    const recipients = this.subscriptions.listByUnit(unitId);
    if (recipients.length === 0) return;
    broadcastMessage(recipients, { type: 'unit.update', unit: this.units.getUnit(unitId) });
  }

  @OnEvent(BrokerStatusChangedEvent.name)
  refreshAllUnits(): void {
    for (const unitId of this.subscriptions.listUnitIds()) {
      this.sendUnit({ unitId });
      this.invalidateDevices({ unitId });
    }
  }

  @OnEvent(CommandChangedEvent.name)
  sendCommand({ scope, command }: CommandChangedEvent): void {
    broadcastMessage(this.subscriptions.listByResident(scope), { type: 'command.update', command });
  }

  @OnEvent(SensorEventChangedEvent.name)
  sendSensorEvent({ unitId, event }: SensorEventChangedEvent): void {
    const recipients = this.subscriptions.listMovedIn(unitId, Date.parse(event.occurredAt));
    broadcastMessage(recipients, { type: 'sensor.event', event });
  }

  @OnEvent(LockActivityRecordedEvent.name)
  invalidateLockActivity({ unitId }: LockActivityRecordedEvent): void {
    broadcastInvalidation(
      this.subscriptions.listMovedIn(unitId, this.clock.now()),
      'lock_activity',
    );
  }

  @OnEvent(LockAccessChangedEvent.name)
  invalidateLockAccess({ scope }: LockAccessChangedEvent): void {
    broadcastInvalidation(this.subscriptions.listByResident(scope), 'lock_access');
  }

  @OnEvent(TicketMessageAddedEvent.name)
  sendTicketMessage({ scope, message }: TicketMessageAddedEvent): void {
    broadcastMessage(this.subscriptions.listByResident(scope), { type: 'ticket.message', message });
  }

  @OnEvent(TicketChangedEvent.name)
  sendTicket({ scope, ticket }: TicketChangedEvent): void {
    broadcastMessage(this.subscriptions.listByResident(scope), { type: 'ticket.update', ticket });
  }

  @OnEvent(PreferencesChangedEvent.name)
  invalidateResident({ scope }: PreferencesChangedEvent): void {
    broadcastInvalidation(this.subscriptions.listByResident(scope), 'me');
  }

  @OnEvent(SessionCreatedEvent.name)
  invalidateSessions({ scope }: SessionCreatedEvent): void {
    broadcastInvalidation(this.subscriptions.listByResident(scope), 'sessions');
  }

  @OnEvent(SessionEndedEvent.name)
  closeSessionSockets({ scope, sessionId }: SessionEndedEvent): void {
    for (const { socket, session } of this.subscriptions.listByResident(scope)) {
      if (session.sessionId === sessionId) socket.close(CLOSE_CODE_INVALID_SESSION);
    }
    this.invalidateSessions({ scope });
  }

  @OnEvent(ResidentMovedOutEvent.name)
  closeResidentSockets({ scope }: ResidentMovedOutEvent): void {
    for (const { socket } of this.subscriptions.listByResident(scope))
      socket.close(CLOSE_CODE_WRONG_UNIT);
  }
}
