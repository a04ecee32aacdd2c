import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { AllowPublic } from '../access/access-rule.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @AllowPublic()
  async checkHealth(): Promise<{ status: 'ok' }> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }
}
