export class LockActivityRecordedEvent {
  constructor(readonly unitId: string) {}
}
