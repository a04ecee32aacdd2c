import {
  DIRECTIONS,
  MAX_CHAINAGE_KM,
  roundChainage,
  toIsoInstant,
  TRACKS,
} from '@railhead/domain';
import { z } from 'zod';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_NAME_LENGTH = 120;

const MIN_YEAR = 1970;
const MAX_YEAR = 2200;
const YEAR_MESSAGE = `The year must be between ${MIN_YEAR} and ${MAX_YEAR}.`;
const INSTANT_MESSAGE = 'Enter a valid date and time.';
const TIME_WITHOUT_SECONDS = /T\d\d:\d\d(?=[Z+-])/;

/** NUL and unpaired surrogates, which PostgreSQL text and jsonb refuse. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** The form that the app sends, which needs no conversion. */
const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export const idSchema = z.uuid('Choose an existing record.').toLowerCase();

/** Accepts any UTC offset and yields UTC with milliseconds. */
export const instantSchema = z
  .string(INSTANT_MESSAGE)
  .overwrite((text) => text.replace(TIME_WITHOUT_SECONDS, '$&:00'))
  .check(z.iso.datetime({ offset: true, abort: true, error: INSTANT_MESSAGE }))
  .overwrite((text) =>
    UTC_WITH_MILLISECONDS.test(text) ? text : toIsoInstant(text)
  )
  .refine(hasSupportedYear, YEAR_MESSAGE);

/** A `YYYY-MM-DD` date in the time zone of the line. */
export const localDateSchema = z.iso
  .date({ abort: true, error: 'Enter a valid date.' })
  .refine(hasSupportedYear, YEAR_MESSAGE);

export const kmSchema = z
  .number('Enter a chainage such as K12+350.')
  .min(0, 'The chainage cannot be negative.')
  .max(MAX_CHAINAGE_KM, `The chainage cannot exceed ${MAX_CHAINAGE_KM} km.`)
  .overwrite(roundChainage);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const trackSchema = z.enum(TRACKS, 'Choose up, down or both.');
export const directionSchema = z.enum(DIRECTIONS, 'Choose up or down.');

export const chainageRangeSchema = z.object({
  fromKm: kmSchema,
  toKm: kmSchema,
});
export const occupancySchema = chainageRangeSchema.extend({
  track: trackSchema,
});

const textSchema = z.string('Fill in this field.');
/** For names. Normalization precedes the length check, because it can lengthen a text. */
export const normalizedTextSchema = textSchema.normalize();

/** Trimmed user text of at most `maxLength` characters; may be empty. */
export function createTextSchema(
  maxLength: number,
  baseSchema = textSchema
): z.ZodString {
  return baseSchema
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'The text contains a character that cannot be stored.'
    );
}

export function createRequiredTextSchema(
  maxLength: number,
  baseSchema = textSchema
): z.ZodString {
  return createTextSchema(maxLength, baseSchema).min(1, 'Fill in this field.');
}

export const nameSchema = createRequiredTextSchema(
  MAX_NAME_LENGTH,
  normalizedTextSchema
);
