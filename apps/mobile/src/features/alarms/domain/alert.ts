import type { WarningLevel } from '@railhead/domain';

import type { LiveLine } from '@/core/live-line/line-replica';
import type { LineSyncState } from '@/core/live-line/line-synchronizer';
import type { Tone } from '@/core/theme/theme';

import type { AlertRecord } from './alarm-repository';

/** A warning is announced again as its distance falls to each of these. */
const COUNTDOWN_DISTANCES_M = [1000, 500, 200];

/** One thing that a user is shown and told: an alarm, a warning or a notice. */
export interface Alert {
  readonly id: string;
  readonly level: WarningLevel;
  readonly tone: Tone;
  readonly title: string;
  readonly detail: string;
  /** Shown large, such as the remaining distance. */
  readonly value?: string;
  /** Absent for a silent alert. */
  readonly speechText?: string;
  /** Each increase is announced, even after an acknowledgement. */
  readonly stage?: number;
  /** Repeats the announcement until the alert is acknowledged. */
  readonly repeatIntervalMs?: number;
  /** Reports an event instead of a present danger, so an acknowledgement hides it. */
  readonly isPast?: boolean;
  readonly record?: AlertRecord;
  /** The route that a tap opens. */
  readonly path?: string;
}

export interface AlertContext extends Pick<
  LineSyncState,
  'connection' | 'syncedAtMs'
> {
  readonly liveLine: LiveLine;
  /** The server's time. */
  readonly nowMs: number;
}

/** Derives the alerts of one role, most urgent first. */
export type AlertSource = (context: AlertContext) => Alert[];

export function getCountdownStage(distanceM: number): number {
  return COUNTDOWN_DISTANCES_M.filter((limitM) => distanceM <= limitM).length;
}
