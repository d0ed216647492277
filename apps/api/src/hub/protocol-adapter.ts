import type { HubNodeRow, NodeEndpoint } from './hub.table';
import type { HubCommand } from './hub.types';

export interface HubMessage {
  unitId: string;
  /** The topic below `units/<unitId>/<protocol>/`. */
  subtopic: string;
  payload: string;
  isRetained: boolean;
}

export interface OutgoingMessage {
  /** The topic below `commands/<unitId>/<protocol>/`. */
  subtopic: string;
  payload: string;
}

/** Translates between one vendor's topics and the types in `hub.types.ts`. */
export interface ProtocolAdapter {
  handleMessage(message: HubMessage): void;
  /** Returns null when the device has no equivalent of `command`. */
  encodeCommand(
    node: HubNodeRow,
    endpoint: NodeEndpoint,
    command: HubCommand,
  ): OutgoingMessage | null;
}

/** `message` must not quote the payload, which can hold a PIN. */
export class InvalidMessageError extends Error {}
