import { EventEmitter, on } from 'node:events';

import { reportTestHazard } from '../../support/test-hazard.ts';
import { FixGenerator } from './fix-generator.ts';
import { startSite } from './site.ts';
import { WriteGenerator } from './write-generator.ts';

const FIX_INTERVAL_MS = 250;
const WRITE_INTERVAL_MS = 2000;
/** Keeps a slow machine, whose outages last longer, from also getting more to recover. */
const MAX_OUTBOX_ITEM_COUNT = 4;
/** Too far for a proximity alarm. */
const TRAIN_SPACING_KM = 12;

async function createFixGenerator({ line, inspector }, terminal, index) {
  const { zone } = await reportTestHazard(inspector.session, {
    km: (index + 1) * TRAIN_SPACING_KM,
  });
  return new FixGenerator({ line, terminal, zone });
}

async function waitForEvents(emitter, name, count) {
  const events = on(emitter, name);
  for (let index = 0; index < count; index++) await events.next();
  await events.return();
}

/** A site whose clients send fixes and writes for the duration of `runFault`. */
export async function createMixedLoad(server, secondUrl) {
  const site = await startSite(server, secondUrl);
  const writeGenerator = new WriteGenerator(site);
  const fixGenerators = await Promise.all(
    site.terminals.map((terminal, index) =>
      createFixGenerator(site, terminal, index)
    )
  );
  const progress = new EventEmitter();
  for (const { outbox } of site.clients)
    outbox.watchSentItems(() => progress.emit('acknowledgement'));

  function sendFixes() {
    for (const generator of fixGenerators) generator.sendNextFix();
    progress.emit('fix');
  }

  function sendWrites() {
    const hasFullOutbox = site.clients.some(
      ({ outbox }) =>
        outbox.store.getState().items.length >= MAX_OUTBOX_ITEM_COUNT
    );
    if (!hasFullOutbox) writeGenerator.sendWrites();
  }

  /** Resolves once each train has generated `count` more fixes. */
  const waitForFixes = (count) => waitForEvents(progress, 'fix', count);

  return {
    ...site,
    writeGenerator,
    fixGenerators,
    waitForFixes,
    waitForAcknowledgements: (count) =>
      waitForEvents(progress, 'acknowledgement', count),

    /** `injectFault` starts while writes are being sent, and resolves at the recovery. */
    async runFault(injectFault) {
      const timers = [
        setInterval(sendFixes, FIX_INTERVAL_MS),
        setInterval(sendWrites, WRITE_INTERVAL_MS),
      ];
      sendWrites();
      try {
        await injectFault();
        await waitForFixes(1);
      } finally {
        timers.forEach(clearInterval);
      }
    },
  };
}
