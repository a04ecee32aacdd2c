import { Injectable } from '@nestjs/common';
import type { ConstructionPlan, Line, RunningPlan } from '@railhead/contracts';
import {
  createTripResolver,
  findOccupancyConflicts,
  findPlannedConflicts,
  getDayWindow,
  getPlannedWindow,
  listConflictPlans,
  toTimeWindow,
  toWorkSiteOccupancy,
  toZoneOccupancies,
  type Trip,
} from '@railhead/domain';
import { unionBy } from 'es-toolkit';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import {
  getRunningPlan,
  listTrips,
  listTripsInWindow,
} from '../running-plans/running-plan-queries.ts';
import { listOpenWorkSites } from '../work-sites/work-site-queries.ts';
import { listActiveZones } from '../zones/zone-queries.ts';
import type { ConflictReport } from './conflict-page.ts';

/** Conflicts are derived on each read, so they follow every change to their inputs. */
@Injectable()
export class ConflictsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock
  ) {}

  /** Those that occur on `date`, and those after midnight of a trip that starts on it. */
  async findDayConflicts(line: Line, date: string): Promise<ConflictReport> {
    const dates = { fromDate: date, toDate: date };
    const dayTrips = await listTrips(this.manager, line, { dates });
    const day = getDayWindow(date, line.timeZone);
    const { endMs } = getDayWindow(date, line.timeZone, dayTrips);
    const nightTrips = await listTripsInWindow(this.manager, line, {
      startMs: day.endMs,
      endMs,
    });
    const trips = unionBy(dayTrips, nightTrips, (trip) => trip.plan.id);

    const report = await this.checkTrips(line, trips);
    const conflicts = report.conflicts.filter(
      (conflict) =>
        (day.startMs <= conflict.timeMs && conflict.timeMs < day.endMs) ||
        listConflictPlans(conflict).some((plan) => plan.date === date)
    );
    return { ...report, conflicts };
  }

  async findTripConflicts(
    line: Line,
    runningPlanId: string
  ): Promise<ConflictReport> {
    const plan = await getRunningPlan(this.manager, line, runningPlanId);
    const window = getPlannedWindow(createTripResolver(line.timeZone)(plan));
    const trips = await listTripsInWindow(this.manager, line, window);

    const report = await this.checkTrips(line, trips);
    const conflicts = report.conflicts.filter((conflict) =>
      listConflictPlans(conflict).some(({ id }) => id === runningPlanId)
    );
    return { ...report, conflicts };
  }

  /** The trips that would cross the work site of a daily plan. */
  async findPlanConflicts(
    line: Line,
    plan: ConstructionPlan
  ): Promise<ConflictReport> {
    const window = toTimeWindow(plan);
    const trips =
      plan.type === 'daily'
        ? await listTripsInWindow(this.manager, line, window)
        : [];
    const conflicts = findOccupancyConflicts('train_work_site', trips, [
      { ...plan, ...window },
    ]);
    return { conflicts, workSites: [plan], zones: [] };
  }

  private async checkTrips(
    line: Line,
    trips: readonly Trip<RunningPlan>[]
  ): Promise<ConflictReport> {
    const workSites = await listOpenWorkSites(this.manager, line.id);
    const zones = await listActiveZones(this.manager, line.id);
    const nowMs = this.clock.getNowMs();
    const conflicts = findPlannedConflicts({
      trips,
      workSites: workSites.map((site) => toWorkSiteOccupancy(site, nowMs)),
      zones: toZoneOccupancies(zones, line.timeZone),
    });
    return { conflicts, workSites, zones };
  }
}
