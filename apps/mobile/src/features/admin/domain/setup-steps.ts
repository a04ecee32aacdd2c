import type { LineSummary, Role, Train, User } from '@railhead/contracts';

/** A running plan needs an origin and a destination. */
const MIN_STATION_COUNT = 2;

export type SetupStep =
  'alignment' | 'stations' | 'dispatcher' | 'driver' | 'train' | 'seal';

export interface LineResources {
  /** The users and trains of the line, deactivated ones included. */
  readonly users: readonly Pick<User, 'role' | 'active'>[];
  readonly trains: readonly Pick<Train, 'driverUserId'>[];
  readonly hasSeal: boolean;
}

/** What the line still lacks, in the order in which it is best set up. */
export function listMissingSteps(
  line: Pick<LineSummary, 'alignmentRange' | 'stations'>,
  { users, trains, hasSeal }: LineResources
): SetupStep[] {
  const hasRole = (role: Role): boolean =>
    users.some((user) => user.active && user.role === role);
  const steps: [SetupStep, boolean][] = [
    ['alignment', line.alignmentRange !== null],
    ['stations', line.stations.length >= MIN_STATION_COUNT],
    ['dispatcher', hasRole('dispatcher')],
    ['driver', hasRole('driver')],
    ['train', trains.some(({ driverUserId }) => driverUserId !== null)],
    ['seal', hasSeal],
  ];
  return steps.filter(([, isDone]) => !isDone).map(([step]) => step);
}
