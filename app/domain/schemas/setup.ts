import { z } from 'zod';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { LANGUAGES } from '@/constants/languages';

import { DEFAULT_TASK_KEYS, LAYOUT_BLOCKS, OPTIONAL_BLOCKS, SECTIONS } from '../enums';
import { MINUTES_PER_DAY } from '../parsing';
import {
  addressSchema,
  colorSchema,
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  numberPrefixSchema,
  shortTextSchema,
} from './fields';

export const companySchema = z.object({
  id: idSchema,
  name: nameSchema,
  address: addressSchema,
  uid: shortTextSchema.optional(),
  /** A file name in the logo folder, since iOS moves that folder on every update. */
  logoUri: addressSchema.optional(),
  /** Given to each report that is numbered from now on. */
  numberPrefix: numberPrefixSchema.optional(),
  createdAt: instantSchema,
});

const targetSchema = z.object({
  from: daySchema,
  /** Monday to Sunday. */
  minutes: z.array(z.int().min(0).max(MINUTES_PER_DAY)).length(7),
});

export const technicianSchema = z.object({
  id: idSchema,
  name: nameSchema,
  label: shortTextSchema.optional(),
  active: z.boolean(),
  /** Each holds until a later one begins. */
  targets: z.array(targetSchema).optional(),
});

export const slotSchema = z.object({
  id: idSchema,
  section: z.enum(SECTIONS),
  label: nameSchema,
  /** Present until the slot is renamed; the label then follows the language. */
  defaultKey: z.enum(DEFAULT_TASK_KEYS).optional(),
  /** The default that a renamed slot can return to. */
  renamedFrom: z.enum(DEFAULT_TASK_KEYS).optional(),
  order: z.int().min(0),
  enabled: z.boolean(),
});

const layoutSchema = z.object({
  order: z
    .array(z.enum(LAYOUT_BLOCKS))
    .length(LAYOUT_BLOCKS.length)
    .refine((order) => new Set(order).size === order.length),
  hidden: z.array(z.enum(OPTIONAL_BLOCKS)),
  headings: z.partialRecord(z.enum(SECTIONS), nameSchema).optional(),
  /** By slot id, for the slots that were moved out of their own section. */
  slotSections: z.record(idSchema, z.enum(SECTIONS)).optional(),
});

export const templateSchema = z.object({
  headerText: z.string().max(INPUT_LIMITS.letterText),
  footerText: z.string().max(INPUT_LIMITS.letterText),
  accentColor: colorSchema,
  layout: layoutSchema.optional(),
});

export const setupSchema = z.object({
  settings: z.object({ language: z.enum(LANGUAGES), disclaimerAccepted: z.boolean() }),
  template: templateSchema,
  companies: z.array(companySchema).min(1),
  technicians: z.array(technicianSchema).min(1),
  slots: z.array(slotSchema).max(DEFAULT_TASK_KEYS.length),
  lastExportAt: instantSchema.optional(),
  /** The last created reports that a backup file holds. Ids, because the clock may have been wrong. */
  backedUpIds: z.array(idSchema).optional(),
  reminderSnoozedOn: daySchema.optional(),
});

export const entitlementSchema = z.object({ proUnlocked: z.boolean(), purchaseToken: z.string().optional() });

export type Company = z.infer<typeof companySchema>;
export type Target = z.infer<typeof targetSchema>;
export type Technician = z.infer<typeof technicianSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type FieldLayout = z.infer<typeof layoutSchema>;
export type Template = z.infer<typeof templateSchema>;
export type Setup = z.infer<typeof setupSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
