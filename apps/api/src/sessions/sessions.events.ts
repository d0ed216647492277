import type { ResidentScope } from '../common/route-decorators';

export class SessionCreatedEvent {
  constructor(readonly scope: ResidentScope) {}
}

export class SessionEndedEvent {
  constructor(
    readonly scope: ResidentScope,
    readonly sessionId: string,
  ) {}
}
