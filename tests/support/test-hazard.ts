import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createTestLine, createTestUser } from './test-line.ts';

/** The body of a high-risk report on both tracks at km 10. */
export function createHazardInput(fields = {}) {
  return {
    id: randomUUID(),
    km: 10,
    track: 'both',
    risk: 'high',
    description: 'Rockfall from the cutting',
    ...fields,
  };
}

/** `reporter` is an inspector or a dispatcher. A high-risk hazard has a `zone`. */
export function reportTestHazard(reporter, fields = {}) {
  return reporter.postJson('/hazards', createHazardInput(fields));
}

/** Creates a line with a dispatcher and an inspector. */
export async function createInspectedLine(server, lineOverrides) {
  const { line, dispatcher } = await createTestLine(server, lineOverrides);
  const inspector = await createTestUser(server, {
    role: 'inspector',
    lineId: line.id,
  });
  return { line, dispatcher, inspector };
}

/** A sharp pipeline that yields a grey 800 x 600 JPEG. */
export function createPhotoImage() {
  return sharp({
    create: { width: 800, height: 600, channels: 3, background: 'grey' },
  }).jpeg();
}
