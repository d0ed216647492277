export class UnitChangedEvent {
  constructor(readonly unitId: string) {}
}
