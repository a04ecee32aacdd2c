import { Injectable } from '@nestjs/common';
import {
  type Hazard,
  MAX_HAZARD_PHOTO_COUNT,
  type PhotoQuery,
} from '@railhead/contracts';
import { formatChainage } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import {
  ForbiddenError,
  InvalidStateError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import {
  convertImage,
  type ImageOptions,
} from '../../core/files/convert-image.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { HazardEntity, HazardPhotoEntity } from './hazard.entities.ts';
import { getHazard } from './hazard-queries.ts';
import { recordHazardChange } from './record-hazard-change.ts';

const IMAGE_OPTIONS: ImageOptions = { format: 'jpeg', maxSidePx: 2560 };
const THUMBNAIL_OPTIONS: ImageOptions = { format: 'jpeg', maxSidePx: 360 };

type PhotoKey = Pick<HazardPhotoEntity, 'hazardId' | 'id'>;

async function insertPhoto(
  transaction: LineTransaction,
  photo: HazardPhotoEntity
): Promise<Hazard> {
  const { manager, lineId, actor } = transaction;
  const hazard = await getHazard(manager, lineId, photo.hazardId);
  if (hazard.reporterId !== actor?.id) {
    throw new ForbiddenError('Only the reporter can add photos to a report.');
  }
  if (hazard.photos.includes(photo.id)) return hazard;
  if (hazard.photos.length >= MAX_HAZARD_PHOTO_COUNT) {
    throw new InvalidStateError(
      'too_many_photos',
      `A report can have at most ${MAX_HAZARD_PHOTO_COUNT} photos.`
    );
  }

  const photos = [...hazard.photos, photo.id];
  await manager.insert(HazardPhotoEntity, photo);
  await manager.update(HazardEntity, hazard.id, { photos });
  await recordHazardChange(transaction, hazard.id, {
    action: 'hazard.photo_added',
    summary: `Added a photo to the hazard at ${formatChainage(hazard.km)}`,
  });
  return { ...hazard, photos };
}

@Injectable()
export class HazardPhotosService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner
  ) {}

  /** A closed hazard accepts photos too, because a queued upload can arrive late. */
  async addPhoto(
    request: LineWriteRequest,
    key: PhotoKey,
    content: Buffer
  ): Promise<Hazard> {
    // Conversion is slow, so it runs before the line lock is taken.
    const image = await convertImage(content, IMAGE_OPTIONS);
    const thumbnail = await convertImage(image, THUMBNAIL_OPTIONS);
    return this.writeRunner.runLineWrite(
      request,
      request.actor.lineId,
      (transaction) => insertPhoto(transaction, { ...key, image, thumbnail })
    );
  }

  async readPhoto(
    { lineId }: LineActor,
    key: PhotoKey,
    rendition: PhotoQuery['rendition']
  ): Promise<Buffer> {
    const photo = await this.manager
      .createQueryBuilder(HazardPhotoEntity, 'photo')
      .select(`photo.${rendition}`)
      .innerJoin(HazardEntity, 'hazard', 'hazard.id = photo.hazardId')
      .where(key)
      .andWhere('hazard.lineId = :lineId', { lineId })
      .getOne();
    if (!photo) throw new NotFoundError('photo');
    return photo[rendition];
  }
}
