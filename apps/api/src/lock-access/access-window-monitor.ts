import { DAY_MS, SECOND_MS } from '@casita/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AppClock, PRUNE_INTERVAL_MS } from '../common/app-clock';
import { Database } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import { CredentialsService } from './credentials.service';
import { PinReconciler } from './pin-reconciler';

/** Reacts to access windows that open or close while the API runs. */
@Injectable()
export class AccessWindowMonitor implements OnModuleInit {
  private checkedAt: number;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly devices: DevicesService,
    private readonly credentials: CredentialsService,
    private readonly reconciler: PinReconciler,
  ) {
    this.checkedAt = clock.now();
  }

  onModuleInit(): void {
    this.clock.setInterval(() => this.checkWindows(), SECOND_MS);
    this.clock.setInterval(
      () => this.credentials.deleteGuestPinsEndedBefore(this.checkedAt - DAY_MS),
      PRUNE_INTERVAL_MS,
    );
  }

  private checkWindows(): void {
    const now = this.clock.now();
    this.database.runTransaction(() => {
      for (const credential of this.credentials.listStartedOrEnded(this.checkedAt, now)) {
        this.credentials.emitChange(credential);
        this.reconciler.reconcileLock(this.devices.getDevice(credential.deviceId));
      }
    });
    this.checkedAt = now;
  }
}
