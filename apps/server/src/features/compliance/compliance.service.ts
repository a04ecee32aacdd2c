import { Injectable } from '@nestjs/common';
import type {
  Compliance,
  ComplianceQuery,
  Line,
  RunningPlan,
  TrainSummary,
  TrainTrajectory,
  TripCompliance,
} from '@railhead/contracts';
import {
  addLocalDays,
  createTripComparer,
  getDayWindow,
  getFixWindow,
  isDeviation,
  joinTimeWindows,
  type RecordedFix,
  simplifyTrajectory,
  type Trip,
} from '@railhead/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { listTrips } from '../running-plans/running-plan-queries.ts';
import { listStartedVersions } from '../running-plans/version-queries.ts';
import { getTrain, listTrains } from '../trains/train-queries.ts';
import { readFixes } from './read-fixes.ts';
import { toStopResult } from './stop-result.ts';

interface TrainDay {
  readonly date: string;
  /** The trips of one train on `date` and the dates beside it. */
  readonly trips: readonly Trip<RunningPlan>[];
}

function listDatedTrips({ date, trips }: TrainDay): Trip<RunningPlan>[] {
  return trips.filter((trip) => trip.plan.date === date);
}

/** Results are derived on each read, so late fixes and plan edits correct them. */
@Injectable()
export class ComplianceService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock
  ) {}

  async getCompliance(line: Line, query: ComplianceQuery): Promise<Compliance> {
    const { trainId, date } = query;
    const train = await getTrain(this.manager, line.id, trainId);
    const trainDay = {
      date,
      trips: await this.listTripsAround(line, date, trainId),
    };
    const datedTrips = listDatedTrips(trainDay);
    const dayWindow = getDayWindow(date, line.timeZone, datedTrips);
    const fixes = await readFixes(
      this.manager,
      trainId,
      joinTimeWindows([dayWindow, ...datedTrips.map(getFixWindow)])
    );

    const trips = this.compareTrips(line, trainDay, fixes);
    const stops = trips.flatMap((trip) => trip.stops);
    const actualTimesMs = stops.flatMap(({ actualAt }) =>
      actualAt ? Date.parse(actualAt) : []
    );
    const startMs = Math.min(dayWindow.startMs, ...actualTimesMs);
    const endMs = Math.max(dayWindow.endMs, ...actualTimesMs);
    return {
      trainId,
      trainCode: train.code,
      date,
      trips,
      deviations: stops.filter(({ status }) => isDeviation(status)),
      trajectory: simplifyTrajectory(
        fixes.filter(({ timeMs }) => startMs <= timeMs && timeMs <= endMs),
        line.tunnels
      ),
      replacedVersions: await listStartedVersions(this.manager, query),
    };
  }

  /** One entry for each train that has a trip on `date`, by train code. */
  async summarizeDay(line: Line, date: string): Promise<TrainSummary[]> {
    const lineTrips = await this.listTripsAround(line, date);
    const tripsByTrain = groupBy(lineTrips, (trip) => trip.plan.trainId);
    const summaries: TrainSummary[] = [];
    for (const [trainId, trips] of Object.entries(tripsByTrain)) {
      const datedTrips = listDatedTrips({ date, trips });
      const [firstTrip] = datedTrips;
      if (!firstTrip) continue;
      const window = joinTimeWindows(datedTrips.map(getFixWindow));
      const fixes = await readFixes(this.manager, trainId, window);
      const stops = this.compareTrips(line, { date, trips }, fixes).flatMap(
        (trip) => trip.stops
      );
      summaries.push({
        trainId,
        trainCode: firstTrip.plan.trainCode,
        tripCount: datedTrips.length,
        onTimeCount: stops.filter(({ status }) => status === 'on_time').length,
        pendingCount: stops.filter(({ status }) => status === 'pending').length,
        deviations: stops.filter(({ status }) => isDeviation(status)),
      });
    }
    return sortBy(summaries, ['trainCode']);
  }

  /** The trajectory of each train that has fixes in the day's diagram. */
  async listTrajectories(line: Line, date: string): Promise<TrainTrajectory[]> {
    const dates = { fromDate: date, toDate: date };
    const trips = await listTrips(this.manager, line, { dates });
    const window = getDayWindow(date, line.timeZone, trips);
    const activeTrains = await listTrains(this.manager, line.id);
    const codesByTrainId = new Map([
      ...activeTrains.map(({ id, code }) => [id, code] as const),
      ...trips.map(({ plan }) => [plan.trainId, plan.trainCode] as const),
    ]);

    const trajectories: TrainTrajectory[] = [];
    for (const [trainId, trainCode] of codesByTrainId) {
      const fixes = await readFixes(this.manager, trainId, window);
      if (fixes.length === 0) continue;
      const trajectory = simplifyTrajectory(fixes, line.tunnels);
      trajectories.push({ trainId, trainCode, trajectory });
    }
    return trajectories;
  }

  /** A visit near midnight may belong to a trip of the adjacent date. */
  private listTripsAround(
    line: Line,
    date: string,
    trainId?: string
  ): Promise<Trip<RunningPlan>[]> {
    const dates = {
      fromDate: addLocalDays(date, -1),
      toDate: addLocalDays(date, 1),
    };
    return listTrips(this.manager, line, { dates, trainId });
  }

  private compareTrips(
    { timeZone }: Line,
    trainDay: TrainDay,
    fixes: readonly RecordedFix[]
  ): TripCompliance[] {
    const compareTrip = createTripComparer({
      trips: trainDay.trips,
      fixes,
      nowMs: this.clock.getNowMs(),
    });
    return listDatedTrips(trainDay).map((trip) => ({
      plan: trip.plan,
      stops: compareTrip(trip).map((comparison) =>
        toStopResult(comparison, trip.plan, timeZone)
      ),
    }));
  }
}
