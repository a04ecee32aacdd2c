export const ALARM_KINDS = [
  'zone_entry',
  'work_site_entry',
  'work_site_overrun',
  'train_proximity',
  'tunnel_overdue',
] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

/** What an alarm is about. A subject has at most one active alarm. */
export interface AlarmSubject {
  readonly kind: AlarmKind;
  readonly trainId: string | null;
  readonly otherTrainId: string | null;
  readonly zoneId: string | null;
  readonly workSiteId: string | null;
}

export interface AlarmOccurrence extends AlarmSubject {
  readonly km: number;
  /** For an entry, the time of the fix that showed it. */
  readonly occurredAt: string;
  /** For an entry, the time of the fix before it, if there is one. */
  readonly previousFixAt?: string;
}

export type AlarmTransition =
  | { readonly type: 'raised'; readonly occurrence: AlarmOccurrence }
  | {
      readonly type: 'cleared';
      readonly subject: AlarmSubject;
      readonly clearedAt: string;
    };

export function createAlarmSubject(
  kind: AlarmKind,
  ids: Partial<Omit<AlarmSubject, 'kind'>>
): AlarmSubject {
  return {
    kind,
    trainId: null,
    otherTrainId: null,
    zoneId: null,
    workSiteId: null,
    ...ids,
  };
}

/** Equal for both orders of a train pair. */
export function getSubjectKey(subject: AlarmSubject): string {
  const { kind, trainId, otherTrainId, zoneId, workSiteId } = subject;
  const ids = [trainId, otherTrainId, zoneId, workSiteId];
  return [kind, ...ids.filter((id) => id !== null).sort()].join(':');
}

/** Raises a subject once, and again only after it has been cleared. */
export class AlarmLatch {
  readonly transitions: AlarmTransition[] = [];
  private readonly activeSubjects: Map<string, AlarmSubject>;

  constructor(activeAlarms: readonly AlarmSubject[]) {
    this.activeSubjects = new Map(
      activeAlarms.map((subject) => [getSubjectKey(subject), subject])
    );
  }

  raiseAlarm(occurrence: AlarmOccurrence): void {
    const key = getSubjectKey(occurrence);
    if (this.activeSubjects.has(key)) return;
    this.activeSubjects.set(key, occurrence);
    this.transitions.push({ type: 'raised', occurrence });
  }

  clearAlarms(
    clearedAt: string,
    isCleared: (subject: AlarmSubject) => boolean
  ): void {
    this.activeSubjects.forEach((subject, key) => {
      if (!isCleared(subject)) return;
      this.activeSubjects.delete(key);
      this.transitions.push({ type: 'cleared', subject, clearedAt });
    });
  }
}
