import Joi from 'joi';

import type { LocalDate } from './dates';
import { createRecordSchema, idSchema, localDateSchema, noteSchema } from './field-schemas';

export const MAX_PHOTO_EDGE_LENGTH = 1600;

/** A JPEG in the photo directory. */
export interface PhotoFile {
  fileName: string;
  width: number;
  height: number;
}

export interface Photo extends PhotoFile {
  id: string;
  date: LocalDate;
  note: string | null;
}

const edgeLengthSchema = Joi.number().integer().min(1);

export const photoSchema = createRecordSchema<Photo>({
  id: idSchema,
  date: localDateSchema,
  // Paths are built from this name, so it cannot contain a separator or a second dot.
  fileName: Joi.string().pattern(/^[A-Za-z0-9-]{1,64}\.jpg$/),
  width: edgeLengthSchema,
  height: edgeLengthSchema,
  note: noteSchema,
});
