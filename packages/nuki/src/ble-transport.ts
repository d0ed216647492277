export interface BleConnection {
  /** Enables indications. `onError` also receives a disconnection. */
  monitorCharacteristic(
    serviceUuid: string,
    characteristicUuid: string,
    onValue: (bytes: Uint8Array) => void,
    onError: (error: Error) => void,
  ): void;
  /** Writes with response. */
  writeCharacteristic(
    serviceUuid: string,
    characteristicUuid: string,
    bytes: Uint8Array,
  ): Promise<void>;
  /** Never rejects. */
  closeConnection(): Promise<void>;
}

/** Byte-level Bluetooth Low Energy access. Every rejection is a `NearbyLockError`. */
export interface BleTransport {
  /** Scans for at most `scanTimeoutMs` for a device that advertises `localName`, then connects. */
  openConnection(localName: string, scanTimeoutMs: number): Promise<BleConnection>;
}
