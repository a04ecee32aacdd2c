import { createFixReading } from '../../support/test-line.ts';

/** One cycle, in metres past the start of the zone: clear, inside, and clear again. */
const OFFSETS_M = [
  -110, -85, -60, -35, -10, 15, 40, 65, 90, 65, 40, 15, -10, -35, -60, -85,
];
const ENTRY_INDEX = OFFSETS_M.findIndex((offsetM) => offsetM > 0);

/** Moves the train of `terminal` into and out of `zone`, and records what it sent. */
export class FixGenerator {
  fixTimes = [];
  zoneEntryCount = 0;

  constructor({ line, terminal, zone }) {
    this.line = line;
    this.terminal = terminal;
    this.zone = zone;
  }

  sendNextFix() {
    const index = this.fixTimes.length % OFFSETS_M.length;
    const km = this.zone.fromKm + OFFSETS_M[index] / 1000;
    const reading = createFixReading(this.line, km, Date.now());
    if (index === ENTRY_INDEX) this.zoneEntryCount++;
    this.fixTimes.push(reading.time);
    void this.terminal.uploader.sendAcceptedReading(reading);
  }
}
