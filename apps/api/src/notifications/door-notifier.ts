import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { DevicesService } from '../devices/devices.service';
import { LockActivityRecordedEvent } from '../lock-activity/lock-activity.events';
import { type LockActivityRow, lockActivity } from '../lock-activity/lock-activity.table';
import { PushOutbox } from './push-outbox';
import { PushRecipients } from './push-recipients';
import { TableConsumer } from './table-consumer';

/** Notifies residents of an unlock by a guest or by an unidentified actor. */
@Injectable()
export class DoorNotifier implements OnApplicationBootstrap {
  constructor(
    private readonly consumer: TableConsumer,
    private readonly devices: DevicesService,
    private readonly recipients: PushRecipients,
    private readonly outbox: PushOutbox,
  ) {}

  onApplicationBootstrap(): void {
    this.consumer.consumeTable(lockActivity, (entry) => this.handleEntry(entry));
  }

  @OnEvent(LockActivityRecordedEvent.name)
  scheduleBatch(): void {
    this.consumer.scheduleBatch(lockActivity);
  }

  private handleEntry({ deviceId, notice, actorName, occurredAt }: LockActivityRow): void {
    if (notice === null) return;

    const lock = this.devices.getDevice(deviceId);
    this.outbox.enqueueNotification(this.recipients.listMovedIn(lock.unitId, occurredAt), {
      content: { type: 'door_unlock', notice, deviceName: lock.name, guestName: actorName },
      target: { lockId: lock.id },
      occurredAt,
    });
  }
}
