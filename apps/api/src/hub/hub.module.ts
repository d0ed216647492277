import { Module } from '@nestjs/common';
import { BrokerConnection } from './broker-connection';
import { HubGateway } from './hub-gateway';
import { HubNodesService } from './hub-nodes.service';
import { HubReports } from './hub-reports';
import { HubsService } from './hubs.service';
import { NukiAdapter } from './nuki/nuki.adapter';
import { PacketReceipts } from './packet-receipts';
import { DeviceListService } from './zigbee2mqtt/device-list.service';
import { UnmatchedMessageBuffer } from './zigbee2mqtt/unmatched-message-buffer';
import { Zigbee2MqttAdapter } from './zigbee2mqtt/zigbee2mqtt.adapter';

@Module({
  providers: [
    BrokerConnection,
    DeviceListService,
    HubGateway,
    HubNodesService,
    HubReports,
    HubsService,
    NukiAdapter,
    PacketReceipts,
    UnmatchedMessageBuffer,
    Zigbee2MqttAdapter,
  ],
  exports: [BrokerConnection, HubGateway, HubReports, HubsService],
})
export class HubModule {}
