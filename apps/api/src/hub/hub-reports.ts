import { EventEmitter } from 'node:events';
import { Injectable } from '@nestjs/common';
import type {
  CommandResultReport,
  DiscoveredEndpoint,
  LockOperationReport,
  PinSlotReport,
  ReadingReport,
} from './hub.types';

/**
 * Typed reports from the hubs. Listeners run synchronously inside the transaction of the MQTT
 * message, so their writes are committed before the broker receives the acknowledgement.
 */
@Injectable()
export class HubReports extends EventEmitter<{
  endpointChanged: [DiscoveredEndpoint];
  reading: [ReadingReport];
  commandResult: [CommandResultReport];
  pinSlot: [PinSlotReport];
  lockOperation: [LockOperationReport];
}> {}
