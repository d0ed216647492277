import type { ResidentScope } from '../common/route-decorators';

export class PreferencesChangedEvent {
  constructor(readonly scope: ResidentScope) {}
}

export class ResidentMovedOutEvent {
  constructor(readonly scope: ResidentScope) {}
}
