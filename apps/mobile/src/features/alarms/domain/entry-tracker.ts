import {
  type AlarmOccurrence,
  type AlarmTransition,
  evaluateLine,
  evaluateMovements,
  getSubjectKey,
  type LineOccupancy,
  type ProtectedArea,
  type TrainOccupancy,
  type TrainPosition,
} from '@railhead/domain';

export interface AreaEntry {
  readonly id: string;
  readonly area: ProtectedArea;
  /** The train is not yet clear of the area. */
  readonly isActive: boolean;
}

interface StoredEntry extends Omit<AreaEntry, 'area'> {
  readonly occurrence: AlarmOccurrence;
}

/** Raises the entry alarms of the terminal's own train with the server's rules. */
export class EntryTracker {
  private readonly entriesByKey = new Map<string, StoredEntry>();
  private previousPosition: TrainPosition | null = null;
  private entryCount = 0;

  /**
   * Returns the newest entry into each area that is still prohibited.
   *
   * @param ownPosition From the device's receiver; null while `train` comes from the server.
   */
  updateEntries(
    line: LineOccupancy,
    train: TrainOccupancy,
    ownPosition: TrainPosition | null
  ): AreaEntry[] {
    const ownLine = { ...line, trains: [train] };
    if (ownPosition && ownPosition !== this.previousPosition) {
      const isSameTrain = this.previousPosition?.trainId === train.id;
      const previous = isSameTrain ? this.previousPosition : null;
      this.applyTransitions(
        evaluateMovements(ownLine, this.listActiveAlarms(), [
          { previous, current: ownPosition },
        ])
      );
    }
    this.previousPosition = ownPosition;
    this.applyTransitions(evaluateLine(ownLine, this.listActiveAlarms()));

    return [...this.entriesByKey.values()].flatMap(
      ({ id, isActive, occurrence }) => {
        const areaId = occurrence.zoneId ?? occurrence.workSiteId;
        const area = line.areas.find((candidate) => candidate.id === areaId);
        const isOwnEntry = occurrence.trainId === train.id;
        if (!area || !isOwnEntry || area.authorisedTrainIds.includes(train.id))
          return [];
        return { id, area, isActive };
      }
    );
  }

  private listActiveAlarms(): AlarmOccurrence[] {
    return [...this.entriesByKey.values()]
      .filter(({ isActive }) => isActive)
      .map(({ occurrence }) => occurrence);
  }

  private applyTransitions(transitions: readonly AlarmTransition[]): void {
    for (const transition of transitions) {
      if (transition.type === 'raised') {
        const { occurrence } = transition;
        const id = `entry:${++this.entryCount}`;
        this.entriesByKey.set(getSubjectKey(occurrence), {
          id,
          occurrence,
          isActive: true,
        });
      } else {
        const key = getSubjectKey(transition.subject);
        const entry = this.entriesByKey.get(key);
        if (entry) this.entriesByKey.set(key, { ...entry, isActive: false });
      }
    }
  }
}
