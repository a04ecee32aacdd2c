import { Module } from '@nestjs/common';

import { AccountsModule } from './features/accounts/accounts.module.ts';
import { AlarmsModule } from './features/alarms/alarms.module.ts';
import { ComplianceModule } from './features/compliance/compliance.module.ts';
import { ConflictsModule } from './features/conflicts/conflicts.module.ts';
import { ConstructionPlansModule } from './features/construction-plans/construction-plans.module.ts';
import { EventLogModule } from './features/event-log/event-log.module.ts';
import { HazardsModule } from './features/hazards/hazards.module.ts';
import { ImportsModule } from './features/imports/imports.module.ts';
import { LinesModule } from './features/lines/lines.module.ts';
import { OrderDocumentsModule } from './features/order-documents/order-documents.module.ts';
import { OrdersModule } from './features/orders/orders.module.ts';
import { PasskeysModule } from './features/passkeys/passkeys.module.ts';
import { RunningOrdersModule } from './features/running-orders/running-orders.module.ts';
import { RunningPlansModule } from './features/running-plans/running-plans.module.ts';
import { SealsModule } from './features/seals/seals.module.ts';
import { SyncModule } from './features/sync/sync.module.ts';
import { TrackingModule } from './features/tracking/tracking.module.ts';
import { TrainsModule } from './features/trains/trains.module.ts';
import { WorkSitesModule } from './features/work-sites/work-sites.module.ts';
import { ZonesModule } from './features/zones/zones.module.ts';

@Module({
  imports: [
    AccountsModule,
    AlarmsModule,
    ComplianceModule,
    ConflictsModule,
    ConstructionPlansModule,
    EventLogModule,
    HazardsModule,
    ImportsModule,
    LinesModule,
    OrderDocumentsModule,
    OrdersModule,
    PasskeysModule,
    RunningOrdersModule,
    RunningPlansModule,
    SealsModule,
    SyncModule,
    TrackingModule,
    TrainsModule,
    WorkSitesModule,
    ZonesModule,
  ],
})
export class AppModule {}
