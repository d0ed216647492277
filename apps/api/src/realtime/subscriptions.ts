import { Injectable } from '@nestjs/common';
import type { ActiveSession, ResidentScope } from '../common/route-decorators';
import type { PhoneSocket } from './phone-socket';

export interface Subscription {
  socket: PhoneSocket;
  session: ActiveSession;
}

/** The authenticated sockets, indexed by unit. */
@Injectable()
export class Subscriptions {
  private readonly subscriptionsByUnit = new Map<string, Subscription[]>();

  addSubscription(subscription: Subscription): void {
    const { unitId } = subscription.session;
    this.subscriptionsByUnit.set(unitId, [...this.listByUnit(unitId), subscription]);
    subscription.socket.once('close', () => {
      const remaining = this.listByUnit(unitId).filter((candidate) => candidate !== subscription);
      if (remaining.length > 0) this.subscriptionsByUnit.set(unitId, remaining);
      else this.subscriptionsByUnit.delete(unitId);
    });
  }

  listUnitIds(): string[] {
    return [...this.subscriptionsByUnit.keys()];
  }

  listByUnit(unitId: string): Subscription[] {
    return this.subscriptionsByUnit.get(unitId) ?? [];
  }

  listByResident({ unitId, residentId }: ResidentScope): Subscription[] {
    return this.listByUnit(unitId).filter(({ session }) => session.residentId === residentId);
  }

  /** Lists the unit's subscriptions whose resident had moved in at `epochMs`. */
  listMovedIn(unitId: string, epochMs: number): Subscription[] {
    return this.listByUnit(unitId).filter(({ session }) => session.moveInAt <= epochMs);
  }
}
