import {
  applyDecorators,
  createParamDecorator,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Request } from 'express';

import { InvalidFieldError } from '../errors/request-error.ts';
import { UploadLimitInterceptor } from './upload-limit.interceptor.ts';

const FILE_FIELD_NAME = 'file';
const MAX_TEXT_FIELD_COUNT = 20;
const MAX_TEXT_FIELD_SIZE_BYTES = 10_000;

export type UploadedFile = Express.Multer.File;

/** Reads the multipart part `file` into memory. A larger one is refused with 413. */
export function AcceptFile(maxSizeBytes: number): MethodDecorator {
  return applyDecorators(
    UseInterceptors(
      UploadLimitInterceptor,
      FileInterceptor(FILE_FIELD_NAME, {
        limits: {
          fileSize: maxSizeBytes,
          files: 1,
          fields: MAX_TEXT_FIELD_COUNT,
          fieldSize: MAX_TEXT_FIELD_SIZE_BYTES,
        },
        defParamCharset: 'utf8',
      })
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: [FILE_FIELD_NAME],
        properties: { [FILE_FIELD_NAME]: { type: 'string', format: 'binary' } },
      },
    })
  );
}

/** The file of an {@link AcceptFile} route. A request without one is refused with 422. */
export const CurrentFile = createParamDecorator(
  (_data, context): UploadedFile => {
    const { file } = context.switchToHttp().getRequest<Request>();
    if (!file) {
      throw new InvalidFieldError(FILE_FIELD_NAME, 'Choose a file to upload.');
    }
    return file;
  }
);
