import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { WorkSiteEntity } from './work-site.entity.ts';

@Module({ imports: [TypeOrmModule.forFeature([WorkSiteEntity])] })
export class WorkSitesModule {}
