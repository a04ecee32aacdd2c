import {
  Controller,
  Get,
  Header,
  Put,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  type Hazard,
  hazardSchema,
  MAX_HAZARD_PHOTO_SIZE_BYTES,
  type PhotoQuery,
  photoQuerySchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import {
  AcceptFile,
  CurrentFile,
  type UploadedFile,
} from '../../core/files/file-upload.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { HazardPhotosService } from './hazard-photos.service.ts';

const PHOTO_MIME_TYPE = 'image/jpeg';

@Controller('hazards/:id/photos/:photoId')
export class HazardPhotosController {
  constructor(private readonly photos: HazardPhotosService) {}

  @Put()
  @AllowRoles('inspector', 'dispatcher')
  @AcceptFile(MAX_HAZARD_PHOTO_SIZE_BYTES)
  @ResponseSchema(hazardSchema)
  addPhoto(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() hazardId: string,
    @IdParam('photoId') id: string,
    @CurrentFile() file: UploadedFile
  ): Promise<Hazard> {
    return this.photos.addPhoto(request, { hazardId, id }, file.buffer);
  }

  @Get()
  @AllowRoles('inspector', 'dispatcher')
  @Header('Cache-Control', 'private')
  @ApiProduces(PHOTO_MIME_TYPE)
  async getPhoto(
    @CurrentActor() actor: LineActor,
    @IdParam() hazardId: string,
    @IdParam('photoId') id: string,
    @Query({ schema: photoQuerySchema }) { rendition }: PhotoQuery
  ): Promise<StreamableFile> {
    const key = { hazardId, id };
    const content = await this.photos.readPhoto(actor, key, rendition);
    return new StreamableFile(content, { type: PHOTO_MIME_TYPE });
  }
}
