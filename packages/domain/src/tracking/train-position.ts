import type { ChainageRange, Direction } from '../common/index.ts';

/** The state of a train, derived from its accepted fixes. */
export interface TrainPosition {
  readonly trainId: string;
  /** Time of the newest accepted fix; the newest `time` wins on a client. */
  readonly time: string;
  /** Time at which that fix reached the evaluating server or terminal. */
  readonly receivedAt: string;
  /** In a tunnel, the chainage of the last fix outside it. */
  readonly km: number;
  /** Time of the fix that `km` comes from. */
  readonly lastKnownAt: string;
  readonly speedKmh: number | null;
  readonly direction: Direction | null;
  readonly gradient: number | null;
  /** Also true for a train that fell silent at a portal, whose `tunnel` is null. */
  readonly inTunnel: boolean;
  /** The tunnel that contains the newest fix. */
  readonly tunnel: ChainageRange | null;
  /** The last measured speed, retained while `speedKmh` is null. */
  readonly lastSpeedKmh: number;
  /** Signed (positive is up) and filtered against noise; retained in a tunnel. */
  readonly velocityKmh: number;
  /** The train moves against `direction`, by less than a full reversal. */
  readonly reversing: boolean;
}
