import { expandSpeechText, MS_PER_SECOND } from '@railhead/domain';

import type { Announcer } from '@/core/feedback/announcer';

import type { Alert } from './alert';

/** A warning that flickers at its threshold is not new when it returns within this time. */
const RETENTION_MS = 30 * MS_PER_SECOND;
/** Keeps the speech queue short enough to stay current. */
const MAX_ANNOUNCED_COUNT = 3;

interface AnnouncementRecord {
  readonly level: Alert['level'];
  stage: number;
  readonly announcedAtMs: number;
  seenAtMs: number;
}

/** Decides when each alert is announced: when new, at each stage, and on repeat. */
export class AlertAnnouncer {
  private readonly records = new Map<string, AnnouncementRecord>();

  constructor(private readonly announcer: Announcer) {}

  /** @param alerts Most urgent first. */
  updateAlerts(alerts: readonly Alert[], nowMs: number): void {
    const audibleAlerts = alerts.filter(({ speechText }) => speechText);
    this.updateRecords(audibleAlerts, nowMs);

    const repeatingAlert = audibleAlerts.find(
      (alert) => alert.repeatIntervalMs
    );
    const dueAlerts = audibleAlerts.filter((alert) => {
      const record = this.records.get(alert.id);
      if (!record || (alert.stage ?? 0) > record.stage) return true;
      const intervalMs = alert.repeatIntervalMs ?? Infinity;
      return (
        alert === repeatingAlert && nowMs - record.announcedAtMs >= intervalMs
      );
    });

    for (const alert of dueAlerts.slice(0, MAX_ANNOUNCED_COUNT)) {
      this.announceAlert(alert);
    }
    for (const { id, level, stage = 0 } of dueAlerts) {
      this.records.set(id, {
        level,
        stage,
        announcedAtMs: nowMs,
        seenAtMs: nowMs,
      });
    }
  }

  private updateRecords(alerts: readonly Alert[], nowMs: number): void {
    const stagesById = new Map(alerts.map(({ id, stage = 0 }) => [id, stage]));
    this.records.forEach((record, id) => {
      const stage = stagesById.get(id);
      if (stage !== undefined) {
        record.seenAtMs = nowMs;
        // A train that backs away by more than one stage hears the countdown again.
        record.stage = Math.min(record.stage, stage + 1);
        return;
      }
      const isExpired = nowMs - record.seenAtMs >= RETENTION_MS;
      if (record.level !== 'alarm' && !isExpired) return;
      this.announcer.cancelAnnouncement(id);
      this.records.delete(id);
    });
  }

  private announceAlert({
    id,
    level,
    title,
    detail,
    speechText = '',
  }: Alert): void {
    this.announcer.addAnnouncement({
      id,
      kind: level === 'alarm' ? 'alarm' : 'warning',
      speechText: expandSpeechText(speechText),
      notification: this.records.has(id) ? undefined : { title, body: detail },
    });
  }
}
