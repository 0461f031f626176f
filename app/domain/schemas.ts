import { z } from 'zod';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { LANGUAGES } from '@/constants/languages';

import { DEFAULT_TASK_KEYS, LAYOUT_BLOCKS, OPTIONAL_BLOCKS, RATES, SECTIONS } from './enums';

const id = z.guid();
const instant = z.iso.datetime({ offset: true });
const shortText = z.string().max(INPUT_LIMITS.name);
const requiredText = shortText.regex(/\S/);
const addressText = z.string().max(INPUT_LIMITS.address);
/** Whatever is in a numeric field while it is typed, valid or not. */
const typedNumber = z.string().max(INPUT_LIMITS.typedNumber);

export const daySchema = z.iso.date().regex(/^(19|20|21)/);
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const reportNumberSchema = z.int().min(1).max(999_999_999);

const PNG_START = 'iVBORw0KGgo';
export const pngSchema = z
  .string()
  .max(INPUT_LIMITS.imageBase64)
  .refine((png) => png.startsWith(PNG_START) && png.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(png));

export const companySchema = z.object({
  id,
  name: requiredText,
  address: addressText,
  uid: shortText.optional(),
  /** A file name in the logo folder, since iOS moves that folder on every update. */
  logoUri: addressText.optional(),
  createdAt: instant,
});

const technicianSchema = z.object({
  id,
  name: requiredText,
  label: shortText.optional(),
  active: z.boolean(),
});

const slotSchema = z.object({
  id,
  section: z.enum(SECTIONS),
  label: requiredText,
  /** Present until the slot is renamed; the label then follows the language. */
  defaultKey: z.enum(DEFAULT_TASK_KEYS).optional(),
  order: z.int().min(0),
  enabled: z.boolean(),
});

const layoutSchema = z.object({
  order: z
    .array(z.enum(LAYOUT_BLOCKS))
    .length(LAYOUT_BLOCKS.length)
    .refine((order) => new Set(order).size === order.length),
  hidden: z.array(z.enum(OPTIONAL_BLOCKS)),
});

const templateSchema = z.object({
  headerText: z.string().max(INPUT_LIMITS.letterText),
  footerText: z.string().max(INPUT_LIMITS.letterText),
  accentColor: colorSchema,
  layout: layoutSchema.optional(),
});

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  disclaimerAccepted: z.boolean(),
});

export const setupSchema = z.object({
  settings: settingsSchema,
  template: templateSchema,
  companies: z.array(companySchema).min(1),
  technicians: z.array(technicianSchema).min(1),
  slots: z.array(slotSchema).max(DEFAULT_TASK_KEYS.length),
  lastExportAt: instant.optional(),
});

export const entitlementSchema = z.object({ proUnlocked: z.boolean(), purchaseToken: z.string().optional() });

const timeEntrySchema = z.object({
  id,
  technicianId: id,
  start: typedNumber,
  end: typedNumber,
  breakMin: z.union([z.int().min(0), typedNumber]),
  rate: z.literal(RATES),
});

const materialSchema = z.object({
  id,
  name: shortText,
  qty: z.union([z.number().min(0), typedNumber]),
  unit: z.string().max(INPUT_LIMITS.unit),
});

/** Everything outside a report that its PDF shows. */
const contextSchema = z.object({
  company: companySchema,
  technicians: z.array(technicianSchema),
  slots: z.array(slotSchema),
  template: templateSchema,
});

export const reportSchema = z.object({
  id,
  number: reportNumberSchema,
  companyId: id,
  type: z.enum(['site', 'day']),
  date: daySchema,
  clientName: shortText,
  siteAddress: addressText.default(''),
  notes: z.string().max(INPUT_LIMITS.notes),
  status: z.enum(['draft', 'signed', 'exported']),
  language: z.enum(LANGUAGES).optional(),
  revision: z.int().min(1).default(1),
  signerName: requiredText.optional(),
  signaturePng: pngSchema.optional(),
  signedAt: instant.optional(),
  frozen: contextSchema
    // The wall clock at signing, so that the printed time survives a change of time zone.
    .extend({ signedDay: daySchema, signedClock: z.iso.time({ precision: -1 }) })
    .optional(),
  createdAt: instant,
  updatedAt: instant,
  technicianIds: z.array(id),
  timeEntries: z.array(timeEntrySchema).max(INPUT_LIMITS.rows),
  materials: z.array(materialSchema).max(INPUT_LIMITS.rows),
  checks: z.array(z.object({ slotId: id, checked: z.boolean() })).max(INPUT_LIMITS.rows),
});

export type Company = z.infer<typeof companySchema>;
export type Technician = z.infer<typeof technicianSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type FieldLayout = z.infer<typeof layoutSchema>;
export type Template = z.infer<typeof templateSchema>;
export type Setup = z.infer<typeof setupSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type TimeEntry = z.infer<typeof timeEntrySchema>;
export type MaterialLine = z.infer<typeof materialSchema>;
export type ReportContext = z.infer<typeof contextSchema>;
export type Report = z.infer<typeof reportSchema>;
