import { Controller, Get, Put } from '@nestjs/common';
import {
  type CurrentSeal,
  currentSealSchema,
  MAX_SEAL_SIZE_BYTES,
  type Seal,
  sealSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import {
  AcceptFile,
  CurrentFile,
  type UploadedFile,
} from '../../core/files/file-upload.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { SealsService } from './seals.service.ts';

@Controller('seal')
export class SealsController {
  constructor(private readonly seals: SealsService) {}

  @Get()
  @AllowRoles('admin')
  @ResponseSchema(currentSealSchema)
  getCurrentSeal(): Promise<CurrentSeal> {
    return this.seals.getCurrentSeal();
  }

  @Put()
  @AllowRoles('admin')
  @AcceptFile(MAX_SEAL_SIZE_BYTES)
  @ResponseSchema(sealSchema)
  uploadSeal(
    @CurrentWrite() request: WriteRequest,
    @CurrentFile() file: UploadedFile
  ): Promise<Seal> {
    return this.seals.uploadSeal(request, file.buffer);
  }
}
