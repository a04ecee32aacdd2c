import {
  idSchema,
  type Line,
  localDateSchema,
  type Page,
  type RunningPlan,
  type RunningPlanQuery,
} from '@railhead/contracts';
import {
  addLocalDays,
  getLocalDate,
  MAX_DAY_OFFSET,
  resolveTrips,
  type TimeWindow,
  type Trip,
} from '@railhead/domain';
import { keyBy } from 'es-toolkit';
import {
  Between,
  type EntityManager,
  MoreThanOrEqual,
  type SelectQueryBuilder,
} from 'typeorm';
import { z } from 'zod';

import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import { RunningPlanEntity } from './running-plan.entities.ts';

const DATE_ORDER: PageOrder = {
  keySchema: z.object({ date: localDateSchema, id: idSchema }),
  direction: 'ASC',
};

/** Local dates, both inclusive. */
interface DateRange {
  readonly fromDate: string;
  readonly toDate: string;
}

interface PlanFilter {
  /** Matches each trip that runs on any of these dates. */
  readonly dates?: DateRange;
  readonly trainId?: string;
}

function selectPlans(
  manager: EntityManager,
  lineId: string,
  { dates, trainId }: PlanFilter
): SelectQueryBuilder<RunningPlanEntity> {
  const builder = manager
    .createQueryBuilder(RunningPlanEntity, 'plan')
    .where({ lineId });
  if (trainId) builder.andWhere({ trainId });
  if (dates) {
    const earliestDate = addLocalDays(dates.fromDate, -MAX_DAY_OFFSET);
    builder.andWhere({
      date: Between(earliestDate, dates.toDate),
      endDate: MoreThanOrEqual(dates.fromDate),
    });
  }
  return builder;
}

/** Gives each stop the present name and chainage of its station. */
function refreshStations(
  plans: readonly RunningPlan[],
  line: Line
): RunningPlan[] {
  const stationsById = keyBy(line.stations, (station) => station.id);
  return plans.map((plan) => ({
    ...plan,
    stops: plan.stops.map((stop) => {
      const station = stationsById[stop.stationId];
      return station
        ? { ...stop, stationName: station.name, km: station.km }
        : stop;
    }),
  }));
}

/** In order of departure. */
export async function listTrips(
  manager: EntityManager,
  line: Line,
  filter: PlanFilter
): Promise<Trip<RunningPlan>[]> {
  const plans = await selectPlans(manager, line.id, filter)
    .orderBy('plan.id')
    .getMany();
  return resolveTrips(refreshStations(plans, line), line.timeZone);
}

/** The trips that are under way at any time of `window`, in order of departure. */
export async function listTripsInWindow(
  manager: EntityManager,
  line: Line,
  { startMs, endMs }: TimeWindow
): Promise<Trip<RunningPlan>[]> {
  const dates = {
    fromDate: getLocalDate(startMs, line.timeZone),
    toDate: getLocalDate(endMs, line.timeZone),
  };
  const trips = await listTrips(manager, line, { dates });
  return trips.filter(
    (trip) => trip.origin.arrMs <= endMs && startMs <= trip.destination.depMs
  );
}

export async function listRunningPlans(
  manager: EntityManager,
  line: Line,
  { date, trainId, ...pageQuery }: RunningPlanQuery
): Promise<Page<RunningPlan>> {
  const dates = date ? { fromDate: date, toDate: date } : undefined;
  const builder = selectPlans(manager, line.id, { dates, trainId });
  const page = await readPage(builder, pageQuery, DATE_ORDER);
  return { ...page, items: refreshStations(page.items, line) };
}

export async function getRunningPlan(
  manager: EntityManager,
  line: Line,
  id: string
): Promise<RunningPlan> {
  const rows = await manager.findBy(RunningPlanEntity, { id, lineId: line.id });
  const [plan] = refreshStations(rows, line);
  if (!plan) throw new NotFoundError('running plan');
  return plan;
}
