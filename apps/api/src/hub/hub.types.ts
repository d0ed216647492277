import type {
  LockAction,
  LockState,
  SensorKind,
  TargetRange,
  ThermostatMode,
} from '@casita/contracts';

/** Identifies one app device on a hub. A two-gang switch is one node with two endpoints. */
export interface EndpointAddress {
  unitId: string;
  discoveryId: string;
}

export interface ThermostatProfile extends TargetRange {
  type: 'thermostat';
  supportedModes: ThermostatMode[];
  /** The outer limits of a thermostat with two setpoints; null when it has one. */
  dualSetpointLimits: { minHeatC: number; maxCoolC: number } | null;
}

interface LockProfile {
  type: 'lock';
  supportsPinProgramming: boolean;
  supportsBluetooth: boolean;
  /** Command results carry no correlation id, so only one command may be in flight. */
  requiresSerialCommands: boolean;
}

export type DeviceProfile =
  | ThermostatProfile
  | LockProfile
  | { type: 'switch' | 'outlet' }
  | { type: 'dimmer' }
  | { type: 'sensor'; sensorKind: SensorKind };

/** Vendor-neutral device values. A report holds only the fields that the device just sent. */
export interface DeviceReading {
  on?: boolean;
  /** The dimmer's stored level, which it keeps while off. */
  levelPct?: number;
  /** Null for a mode that the app has no name for, such as fan only. */
  mode?: ThermostatMode | null;
  /** Also the target of a thermostat with one setpoint. */
  heatSetpointC?: number;
  coolSetpointC?: number;
  currentC?: number;
  humidityPct?: number;
  lockState?: LockState;
  jammed?: boolean;
  isAlert?: boolean;
  /** Accompanies `isAlert`: the detector is running a self-test. */
  isTest?: boolean;
  batteryPct?: number;
  batteryLow?: boolean;
}
export type ReadingField = keyof DeviceReading;

export type FieldWrite =
  | { field: 'on'; value: boolean }
  | { field: 'levelPct' | 'heatSetpointC' | 'coolSetpointC'; value: number }
  | { field: 'mode'; value: ThermostatMode }
  | { field: 'lockState'; value: 'locked' | 'unlocked' };

export type HubCommand =
  /** The device applies `writes` in order. */
  | { type: 'write'; writes: FieldWrite[] }
  /** Without `fields`, reads every field that the device can read on request. */
  | { type: 'read'; fields?: ReadingField[] }
  | { type: 'read_pin_slot'; slot: number }
  /** A null `pin` clears the slot. */
  | { type: 'write_pin_slot'; slot: number; pin: string | null };

export type Connectivity = 'online' | 'device_offline' | 'hub_offline';

export interface DiscoveredEndpoint extends EndpointAddress {
  hardwareId: string;
  model: string;
  profile: DeviceProfile;
  connectivity: Connectivity;
}

export interface ReportTiming {
  /** When the hub received the report, by its own clock. */
  hubTimestamp: number | null;
  /** The report arrived soon after a reconnection, so it may have waited in a queue. */
  mayBeQueued: boolean;
}

export interface ReadingReport extends EndpointAddress, ReportTiming {
  reading: DeviceReading;
  /** A stored copy of an earlier report, which confirms no command and repeats no alarm. */
  isReplay: boolean;
}

export interface CommandResultReport extends EndpointAddress {
  outcome: 'success' | 'refused' | 'jammed';
}

export type PinSlotStatus = 'available' | 'enabled' | 'disabled' | 'unsupported';

export interface PinSlotReport extends EndpointAddress {
  slot: number;
  status: PinSlotStatus;
}

export type LockOperation = { action: LockAction } & (
  | { trigger: 'hub' | 'manual' | 'other_credential' | 'unknown' }
  | { trigger: 'keypad'; slot: number | null }
  | { trigger: 'bluetooth'; authorizationId: number }
);

export interface LockOperationReport extends EndpointAddress, ReportTiming {
  operation: LockOperation;
}
