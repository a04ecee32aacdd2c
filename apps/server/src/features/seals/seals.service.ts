import { Injectable } from '@nestjs/common';
import type { CurrentSeal, Seal } from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { convertImage } from '../../core/files/convert-image.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { findCurrentSealVersion, getSeal } from './read-seals.ts';
import { SealEntity } from './seal.entity.ts';

/** About 300 dpi at the printed size of 42 mm. */
const SEAL_MAX_SIDE_PX = 512;

@Injectable()
export class SealsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner
  ) {}

  async getCurrentSeal(): Promise<CurrentSeal> {
    const version = await findCurrentSealVersion(this.manager);
    return {
      seal: version === null ? null : await getSeal(this.manager, version),
    };
  }

  async uploadSeal(request: WriteRequest, content: Buffer): Promise<Seal> {
    const image = await convertImage(content, {
      format: 'png',
      maxSidePx: SEAL_MAX_SIDE_PX,
    });
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      const version = ((await findCurrentSealVersion(manager)) ?? 0) + 1;
      await manager.insert(SealEntity, {
        version,
        image,
        uploadedBy: request.actor.id,
        uploaderName: request.actor.name,
        uploadedAt: transaction.now,
      });
      const seal = await getSeal(manager, version);
      await transaction.recordAudit({
        action: 'seal.uploaded',
        subjectId: seal.id,
        summary: `Uploaded seal version ${version}`,
      });
      return seal;
    });
  }
}
