import { Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { Database } from '../database/database';

@Injectable()
export class DomainEvents {
  constructor(
    private readonly database: Database,
    private readonly emitter: EventEmitter2,
  ) {}

  /** Listeners subscribe by class name: `@OnEvent(DeviceChangedEvent.name)`. */
  emitAfterCommit(event: object): void {
    this.database.runAfterCommit(() => this.emitter.emit(event.constructor.name, event));
  }
}
