import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import {
  ProtectionZoneEntity,
  ReplacedZoneBoundsEntity,
  ZoneDeliveryEntity,
} from './zone.entities.ts';
import { ZoneDeliveriesService } from './zone-deliveries.service.ts';
import { ZonesGateway } from './zones.gateway.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      ProtectionZoneEntity,
      ReplacedZoneBoundsEntity,
      ZoneDeliveryEntity,
    ]),
  ],
  providers: [ZoneDeliveriesService, ZonesGateway],
  exports: [ZoneDeliveriesService],
})
export class ZonesModule {}
