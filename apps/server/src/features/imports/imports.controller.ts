import {
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  type ImportPreview,
  type ImportPreviewQuery,
  importPreviewQuerySchema,
  importPreviewSchema,
  type ImportQuery,
  importQuerySchema,
  type LineSummary,
  lineSummarySchema,
  MAX_IMPORT_SIZE_BYTES,
  type TablePath,
  tablePathSchema,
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
import { ImportsService } from './imports.service.ts';

@Controller('lines/:id')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post('imports/:table/preview')
  @AllowRoles('admin')
  @HttpCode(HttpStatus.OK)
  @AcceptFile(MAX_IMPORT_SIZE_BYTES)
  @ResponseSchema(importPreviewSchema)
  previewImport(
    @Param({ schema: tablePathSchema }) path: TablePath,
    @Query({ schema: importPreviewQuerySchema }) query: ImportPreviewQuery,
    @CurrentFile() file: UploadedFile
  ): Promise<ImportPreview> {
    return this.imports.previewImport(path, { ...query, content: file.buffer });
  }

  @Post('imports/:table')
  @AllowRoles('admin')
  @HttpCode(HttpStatus.OK)
  @AcceptFile(MAX_IMPORT_SIZE_BYTES)
  @ResponseSchema(lineSummarySchema)
  applyImport(
    @CurrentWrite() request: WriteRequest,
    @Param({ schema: tablePathSchema }) path: TablePath,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
    @CurrentFile() file: UploadedFile
  ): Promise<LineSummary> {
    const upload = { ...query, content: file.buffer };
    return this.imports.applyImport(request, path, upload);
  }

  @Get('exports/:table')
  @AllowRoles('admin')
  @ApiProduces('text/csv')
  exportTable(
    @Param({ schema: tablePathSchema }) path: TablePath
  ): Promise<StreamableFile> {
    return this.imports.exportTable(path);
  }
}
