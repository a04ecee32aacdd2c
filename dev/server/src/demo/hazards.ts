import { randomUUID } from 'node:crypto';

import type { CreateHazard, Hazard } from '@railhead/contracts';
import { type ApiSession, readBody } from '@railhead/dev-support/api-session';
import { MS_PER_MINUTE, toIsoInstant } from '@railhead/domain';

import type { DemoContext } from './demo-context.ts';
import { drawRockfallPhotos } from './rockfall-photos.ts';

async function uploadPhoto(
  reporter: ApiSession,
  hazard: Hazard,
  content: Buffer
): Promise<void> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(content)]), 'photo.jpg');
  readBody(
    await reporter.http.put(
      `/hazards/${hazard.id}/photos/${randomUUID()}`,
      body
    )
  );
}

export async function seedHazards({
  nowMs,
  inspector,
  dispatcher,
}: DemoContext): Promise<void> {
  const reportHazard = (
    reporter: ApiSession,
    ageMinutes: number,
    fields: CreateHazard
  ): Promise<Hazard> =>
    reporter.postJson('/hazards', {
      ...fields,
      createdAt: toIsoInstant(nowMs - ageMinutes * MS_PER_MINUTE),
    });

  const brokenFishplate = await reportHazard(inspector, 310, {
    km: 21.42,
    track: 'up',
    risk: 'medium',
    description: 'Cracked fishplate at a temporary joint, two bolts loose.',
  });
  await dispatcher.postJson(`/hazards/${brokenFishplate.id}/close`, {
    note: 'Fishplate replaced and bolts torqued.',
  });

  await reportHazard(inspector, 140, {
    km: 3.15,
    track: 'down',
    risk: 'low',
    description:
      'Side drain blocked by spoil. Water is standing at the toe of the ballast.',
  });
  await reportHazard(dispatcher, 0, {
    km: 18.06,
    track: 'up',
    risk: 'medium',
    description: 'Sleepers stacked close to the loading gauge.',
    callerName: 'Driver of 57001',
  });

  // No simulated train runs past km 6.8, so this zone raises no alarm.
  const rockfall = await reportHazard(inspector, 4, {
    km: 6.8,
    track: 'both',
    risk: 'high',
    description: 'Rockfall from the cutting, fouling both tracks.',
  });
  for (const photo of await drawRockfallPhotos())
    await uploadPhoto(inspector, rockfall, photo);
  await dispatcher.postJson(`/hazards/${rockfall.id}/confirm-zone`);
}
