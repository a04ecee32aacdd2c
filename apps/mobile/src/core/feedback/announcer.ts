import { maxBy } from 'es-toolkit/array';

import type { AppAdapters } from '../adapters/app-adapters';
import type { SoundName } from '../adapters/feedback';

const PRIORITIES: Record<SoundName, number> = {
  order: 1,
  warning: 2,
  alarm: 3,
};

export interface Announcement {
  /** Identifies the subject; announcing it again replaces the earlier announcement. */
  readonly id: string;
  /** Selects the tone, the vibration and the priority. */
  readonly kind: SoundName;
  readonly speechText?: string;
  /** Shown by the system while the app is in the background. */
  readonly notification?: { readonly title: string; readonly body: string };
}

type AnnouncerAdapters = Pick<
  AppAdapters,
  'speech' | 'soundPlayer' | 'haptics' | 'notifier' | 'system'
>;

/**
 * Plays one announcement at a time. A more urgent one interrupts the current
 * one, which then plays again from its start.
 */
export class Announcer {
  private queue: Announcement[] = [];
  private current: Announcement | undefined;

  constructor(private readonly adapters: AnnouncerAdapters) {}

  addAnnouncement(announcement: Announcement): void {
    const { system, notifier } = this.adapters;
    if (announcement.notification && !system.isInForeground()) {
      void notifier.showNotification(announcement.notification);
    }
    this.setQueue([
      ...this.queue.filter(({ id }) => id !== announcement.id),
      announcement,
    ]);
  }

  cancelAnnouncement(id: string): void {
    this.setQueue(this.queue.filter((announcement) => announcement.id !== id));
  }

  cancelAll(): void {
    this.setQueue([]);
  }

  private setQueue(queue: Announcement[]): void {
    this.queue = queue;
    const next = maxBy(queue, ({ kind }) => PRIORITIES[kind]);
    if (next !== this.current) void this.playAnnouncement(next);
  }

  private async playAnnouncement(
    announcement: Announcement | undefined
  ): Promise<void> {
    const { speech, soundPlayer, haptics } = this.adapters;
    const isInterrupting = this.current !== undefined;
    this.current = announcement;
    if (isInterrupting) await speech.stopSpeech();
    if (!announcement || this.current !== announcement) return;

    haptics.playPattern(announcement.kind === 'alarm' ? 'alarm' : 'warning');
    await soundPlayer.playSound(announcement.kind);
    if (this.current !== announcement) return;

    if (announcement.speechText)
      await speech.speakText(announcement.speechText);
    if (this.current !== announcement) return;

    this.current = undefined;
    this.cancelAnnouncement(announcement.id);
  }
}
