import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { FieldError } from '@railhead/contracts';
import type { z } from 'zod';

import { ValidationError } from './request-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 10;

interface SchemaIssue {
  readonly path?: readonly unknown[];
  readonly message: string;
}

function formatFieldError({ path, message }: FieldError): string {
  return path === '' ? message : `${path}: ${message}`;
}

function createValidationError(
  issues: readonly SchemaIssue[]
): ValidationError {
  const fieldErrors = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({
      path: (issue.path ?? []).map(String).join('.'),
      message: issue.message,
    }));
  return new ValidationError(
    fieldErrors.map(formatFieldError).join('\n'),
    fieldErrors
  );
}

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: createValidationError,
});

/** For input that does not pass through {@link validationPipe}. */
export function parseInput<Input>(
  schema: z.ZodType<Input>,
  value: unknown
): Input {
  const result = schema.safeParse(value);
  if (!result.success) throw createValidationError(result.error.issues);
  return result.data;
}
