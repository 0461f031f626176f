import { z } from 'zod';

import { INPUT_LIMITS } from '@/constants/inputLimits';

const PLAUSIBLE_YEAR = /^(19|20|21)/;
const PNG_START = 'iVBORw0KGgo';

export const idSchema = z.guid();
export const daySchema = z.iso.date().regex(PLAUSIBLE_YEAR);
export const instantSchema = z.iso.datetime({ offset: true }).regex(PLAUSIBLE_YEAR);
export const shortTextSchema = z.string().max(INPUT_LIMITS.name);
export const nameSchema = shortTextSchema.regex(/\S/);
export const addressSchema = z.string().max(INPUT_LIMITS.address);
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const numberPrefixSchema = z.string().max(INPUT_LIMITS.numberPrefix);
export const reportNumberSchema = z.int().min(1).max(INPUT_LIMITS.reportNumber);
export const nextNumberSchema = z
  .int()
  .min(1)
  .max(INPUT_LIMITS.reportNumber + 1);

export const pngSchema = z
  .string()
  .max(INPUT_LIMITS.imageBase64)
  .refine((png) => png.startsWith(PNG_START) && png.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(png));
