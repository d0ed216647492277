import type { ResidentScope } from '../common/route-decorators';

/** A grant or guest PIN of the resident changed, started, ended or got a new `pinStatus`. */
export class LockAccessChangedEvent {
  constructor(readonly scope: ResidentScope) {}
}
