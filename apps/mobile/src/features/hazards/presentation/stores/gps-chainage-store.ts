import type { Line } from '@railhead/contracts';
import {
  getAlignmentIndex,
  locateReading,
  type LocationRejectionReason,
  MS_PER_SECOND,
} from '@railhead/domain';
import { round } from 'es-toolkit/math';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/core/adapters/app-adapters';
import type {
  LocationPermission,
  LocationReading,
} from '@/core/adapters/location';
import type { Unsubscribe } from '@/core/adapters/system';

/** A receiver starts by reporting its cached position, which can be hours old. */
const MAX_FIX_AGE_MS = 15 * MS_PER_SECOND;
const METRE_DECIMAL_COUNT = 3;

export interface GpsFix {
  readonly km: number;
  readonly accuracyM: number;
  readonly time: string;
}

export type GpsState =
  | { readonly status: 'located'; readonly fix: GpsFix }
  | {
      readonly status: 'waiting';
      readonly reason: 'searching' | 'no_alignment' | LocationRejectionReason;
    }
  | {
      readonly status: 'refused';
      readonly reason: Exclude<LocationPermission, 'granted'>;
    };

interface GpsChainageStore {
  readonly state: GpsState;
  readonly startWatching: () => Unsubscribe;
}

const SEARCHING: GpsState = { status: 'waiting', reason: 'searching' };

/** The chainage of the device, for as long as a fresh and accurate fix gives one. */
export function createGpsChainageStore(
  { locationSource, clock }: Pick<AppAdapters, 'locationSource' | 'clock'>,
  line: Line
): StoreApi<GpsChainageStore> {
  const alignmentIndex = getAlignmentIndex(line);
  const store = createStore<GpsChainageStore>(() => ({
    state: SEARCHING,
    startWatching,
  }));
  const setState = (state: GpsState): void => store.setState({ state });
  let cancelExpiry: Unsubscribe | undefined;

  function handleReading(reading: LocationReading): void {
    const ageMs = Math.max(0, clock.getNowMs() - Date.parse(reading.time));
    if (ageMs > MAX_FIX_AGE_MS) return;

    const assessment = locateReading(alignmentIndex, reading);
    if (assessment.accepted) {
      const km = round(assessment.km, METRE_DECIMAL_COUNT);
      const accuracyM = Math.max(1, Math.ceil(reading.accuracyM ?? 0));
      setState({
        status: 'located',
        fix: { km, accuracyM, time: reading.time },
      });
      cancelExpiry?.();
      cancelExpiry = clock.scheduleTimeout(
        () => setState(SEARCHING),
        MAX_FIX_AGE_MS - ageMs
      );
    } else if (store.getState().state.status !== 'located') {
      setState({
        status: 'waiting',
        reason: assessment.reason,
      });
    }
  }

  async function openWatch(): Promise<Unsubscribe | void> {
    if (line.alignment.length === 0)
      return setState({ status: 'waiting', reason: 'no_alignment' });
    const permission = await locationSource.requestPermission();
    if (permission !== 'granted')
      return setState({ status: 'refused', reason: permission });
    return locationSource.watchLocation(handleReading, {
      continueInBackground: false,
    });
  }

  function startWatching(): Unsubscribe {
    setState(SEARCHING);
    const pendingWatch = openWatch().catch(() =>
      setState({ status: 'refused', reason: 'services_off' })
    );
    return () => {
      cancelExpiry?.();
      void pendingWatch.then((stopWatch) => stopWatch?.());
    };
  }

  return store;
}
