import { z } from 'zod';

import { ABSENCE_KINDS, SUGGESTION_KINDS } from '../enums';
import { addressSchema, daySchema, idSchema, instantSchema } from './fields';

const absenceSchema = z
  .object({
    id: idSchema,
    technicianId: idSchema,
    kind: z.enum(ABSENCE_KINDS),
    from: daySchema,
    to: daySchema,
    halfDays: z.boolean(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'] });

const dismissedSuggestionSchema = z.object({
  id: idSchema,
  kind: z.enum(SUGGESTION_KINDS),
  name: addressSchema,
  /** A report created after this brings the name back. */
  dismissedAt: instantSchema.optional(),
});

/** The lists kept beside the reports, each in the order of entry. A line here stores, exports and imports one. */
export const COLLECTIONS = {
  absences: absenceSchema,
  dismissedSuggestions: dismissedSuggestionSchema,
};

export type CollectionName = keyof typeof COLLECTIONS;
export type Collections = { [Name in CollectionName]: z.infer<(typeof COLLECTIONS)[Name]>[] };
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export type Absence = z.infer<typeof absenceSchema>;
export type DismissedSuggestion = z.infer<typeof dismissedSuggestionSchema>;
