import { type AccessWindow, getAccessStatus, type LockAction } from '@casita/contracts';
import { type Authorization, LOCK_ACTION_CODES, LockErrorCode, LockStateCode } from '@casita/nuki';
import { NukiBluetoothSession } from './nuki-bluetooth-session';
import { SimulatedDevice } from './simulated-device';

const Trigger = { bluetooth: 0, manual: 1, mqtt: 172 };

/** A Nuki Smart Lock with its MQTT and Bluetooth interfaces. */
export class SimulatedNukiLock extends SimulatedDevice {
  isJammed = false;
  readonly state: { state: number; batteryChargeState: number } = {
    state: LockStateCode.locked,
    batteryChargeState: 82,
  };
  readonly authorizations = new Map<number, Authorization & AccessWindow>();
  private lastAuthorizationId = 0;

  publishAvailability(): void {
    this.publishTopic('connected', this.isOnline, { retain: true });
  }

  publishInitialState(): void {
    for (const [name, value] of Object.entries(this.state))
      this.publishTopic(name, value, { retain: true });
  }

  override setOnline(isOnline: boolean): void {
    super.setOnline(isOnline);
    this.publishInitialState();
  }

  handleCommand(topic: string, payload: string): void {
    if (topic !== `nuki/${this.hardwareId}/lockAction`) return;

    const action = Number(payload) === LOCK_ACTION_CODES.lock ? 'lock' : 'unlock';
    this.applyBehavior(
      () =>
        this.publishTopic(
          'commandResponse',
          this.moveBolt(action, Trigger.mqtt) ? 0 : LockErrorCode.motorBlocked,
        ),
      () => this.publishTopic('commandResponse', LockErrorCode.busy),
    );
  }

  setBatteryLevel(batteryPct: number): void {
    this.state.batteryChargeState = batteryPct;
    this.publishTopic('batteryChargeState', batteryPct, { retain: true });
  }

  operateManually(action: LockAction): void {
    this.moveBolt(action, Trigger.manual);
  }

  addAuthorization(
    sharedKey: Buffer,
    window: AccessWindow,
  ): { authorizationId: number; sharedKey: string } {
    this.lastAuthorizationId += 1;
    const authorizationId = this.lastAuthorizationId;
    this.authorizations.set(authorizationId, { authorizationId, sharedKey, ...window });
    return { authorizationId, sharedKey: sharedKey.toString('hex') };
  }

  openBluetoothSession(sendIndication: (fragment: Uint8Array) => void): NukiBluetoothSession {
    return new NukiBluetoothSession(
      {
        findAuthorization: (authorizationId) => {
          const authorization = this.authorizations.get(authorizationId);
          return (
            authorization && {
              ...authorization,
              status: getAccessStatus(authorization, this.broker.clock.now()),
            }
          );
        },
        getStateCode: () => this.state.state,
        runMotor: (action, authorizationId) =>
          this.moveBolt(action, Trigger.bluetooth, authorizationId),
      },
      (fragment) => {
        if (this.behavior !== 'never_respond') sendIndication(fragment);
      },
    );
  }

  private moveBolt(action: LockAction, trigger: number, authorizationId: number = 0): boolean {
    this.publishTopic(
      'lockActionEvent',
      `${LOCK_ACTION_CODES[action]},${trigger},${authorizationId},0,0`,
    );
    this.setStateCode(action === 'lock' ? LockStateCode.locking : LockStateCode.unlocking);
    const finalCode = action === 'lock' ? LockStateCode.locked : LockStateCode.unlocked;
    this.setStateCode(this.isJammed ? LockStateCode.motorBlocked : finalCode);
    return !this.isJammed;
  }

  private setStateCode(stateCode: number): void {
    this.state.state = stateCode;
    this.publishTopic('state', stateCode, { retain: true });
  }

  private publishTopic(name: string, value: unknown, options?: { retain: boolean }): void {
    if (this.isOnline || name === 'connected') {
      this.broker.publishReport(`nuki/${this.hardwareId}/${name}`, String(value), options);
    }
  }
}
