import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { FieldError } from '@railhead/contracts';

import { ValidationError } from './request-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 10;

function formatFieldError({ path, message }: FieldError): string {
  return path === '' ? message : `${path}: ${message}`;
}

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => {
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
  },
});
