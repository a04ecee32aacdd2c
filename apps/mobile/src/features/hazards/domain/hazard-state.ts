import type { Hazard, HazardStatus } from '@railhead/contracts';

/** `unconfirmed` is a zoned hazard whose zone no dispatcher has reviewed. */
export type HazardState = HazardStatus | 'unconfirmed';

export function getHazardState({ status, zone }: Hazard): HazardState {
  return status === 'zoned' && zone?.confirmedAt === null
    ? 'unconfirmed'
    : status;
}
