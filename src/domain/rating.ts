import { createIntegerSchema } from './field-schemas';

/** The scale of mood, sleep quality and severity. */
export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export const ratingSchema = createIntegerSchema(1, RATINGS.length);
