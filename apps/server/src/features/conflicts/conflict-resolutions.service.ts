import { Injectable } from '@nestjs/common';
import type {
  ApplyResolution,
  ConflictResolution,
  Line,
  RunningPlan,
} from '@railhead/contracts';
import {
  createTripResolver,
  findClearingDelayMinutes,
  MS_PER_DAY,
  shiftSchedule,
  toIsoInstant,
  toWorkSiteOccupancy,
} from '@railhead/domain';
import type { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { LineReader } from '../lines/line-reader.ts';
import {
  getRunningPlan,
  listTripsInWindow,
} from '../running-plans/running-plan-queries.ts';
import { RunningPlansService } from '../running-plans/running-plans.service.ts';
import { listOpenWorkSites } from '../work-sites/work-site-queries.ts';

@Injectable()
export class ConflictResolutionsService {
  constructor(
    private readonly clock: Clock,
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader,
    private readonly runningPlans: RunningPlansService
  ) {}

  async proposeResolution(
    manager: EntityManager,
    line: Line,
    plan: RunningPlan
  ): Promise<ConflictResolution> {
    const resolveTrip = createTripResolver(line.timeZone);
    const trip = resolveTrip(plan);
    const trips = await listTripsInWindow(manager, line, {
      startMs: trip.origin.arrMs,
      endMs: trip.destination.depMs + MS_PER_DAY,
    });
    const nowMs = this.clock.getNowMs();
    const workSites = (await listOpenWorkSites(manager, line.id)).map((site) =>
      toWorkSiteOccupancy(site, nowMs)
    );

    const delayMinutes = findClearingDelayMinutes(
      trip,
      { trips, workSites },
      line.timeZone
    );
    if (delayMinutes === null) return { status: 'unavailable' };
    if (delayMinutes === 0) return { status: 'not_needed' };
    const { origin } = resolveTrip({
      ...plan,
      ...shiftSchedule(plan, delayMinutes),
    });
    const departureAt = toIsoInstant(origin.depMs);
    return { status: 'available', delayMinutes, departureAt };
  }

  /** Checks the proposal again under the line lock, so it is applied at most once. */
  applyResolution(
    request: LineWriteRequest,
    runningPlanId: string,
    { delayMinutes }: ApplyResolution
  ): Promise<RunningPlan> {
    const { lineId } = request.actor;
    return this.writeRunner.runLineWrite(
      request,
      lineId,
      async (transaction) => {
        const { manager } = transaction;
        const line = await this.lineReader.getLine(manager, lineId);
        const plan = await getRunningPlan(manager, line, runningPlanId);
        const resolution = await this.proposeResolution(manager, line, plan);
        if (
          resolution.status !== 'available' ||
          resolution.delayMinutes !== delayMinutes
        ) {
          throw new InvalidStateError(
            'resolution_outdated',
            'The plans have changed since this was proposed. Check the conflicts again.'
          );
        }
        return this.runningPlans.updatePlan(
          transaction,
          runningPlanId,
          shiftSchedule(plan, delayMinutes)
        );
      }
    );
  }
}
