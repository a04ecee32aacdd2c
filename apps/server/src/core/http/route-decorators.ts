import { Param } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { idSchema } from '@railhead/contracts';
import type { z } from 'zod';

/** A path parameter validated as a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

/** Documents the body of a successful response in the OpenAPI document. */
export function ResponseSchema(schema: z.ZodType): MethodDecorator {
  return ApiResponse({ status: '2XX', standardSchema: schema });
}
