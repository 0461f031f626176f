import { z } from 'zod';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { LANGUAGES } from '@/constants/languages';

import { CLIENT_FIELDS, RATES } from '../enums';
import {
  addressSchema,
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  numberPrefixSchema,
  pngSchema,
  reportNumberSchema,
  shortTextSchema,
} from './fields';
import { companySchema, slotSchema, technicianSchema, templateSchema } from './setup';

/** Whatever is in a numeric field while it is typed, valid or not. */
const typedNumber = z.string().max(INPUT_LIMITS.typedNumber);

const timeEntrySchema = z.object({
  id: idSchema,
  technicianId: idSchema,
  start: typedNumber,
  end: typedNumber,
  breakMin: z.union([z.int().min(0), typedNumber]),
  rate: z.literal(RATES),
  /** While the row holds only what the app filled in. */
  prefilled: z.boolean().optional(),
});

const materialSchema = z.object({
  id: idSchema,
  name: shortTextSchema,
  qty: z.union([z.number().min(0), typedNumber]),
  unit: z.string().max(INPUT_LIMITS.unit),
});

const labelsSchema = z.object({
  technicians: z.array(technicianSchema.omit({ targets: true })),
  slots: z.array(slotSchema),
});

/** Everything outside a report that its PDF shows. */
const contextSchema = labelsSchema.extend({ company: companySchema, template: templateSchema });

const contentSchema = z.object({
  type: z.enum(['site', 'day']),
  date: daySchema,
  clientName: shortTextSchema,
  siteAddress: addressSchema,
  orderReference: shortTextSchema,
  notes: z.string().max(INPUT_LIMITS.notes),
  technicianIds: z.array(idSchema),
  timeEntries: z.array(timeEntrySchema),
  materials: z.array(materialSchema),
  checks: z.array(z.object({ slotId: idSchema, checked: z.boolean() })).max(INPUT_LIMITS.rows),
});

const signatureSchema = z.object({
  signerName: nameSchema,
  signedAt: instantSchema,
  // With the wall clock at signing, so that the printed time survives a change of time zone.
  frozen: contextSchema.extend({ signedDay: daySchema, signedClock: z.iso.time({ precision: -1 }) }),
  /** Absent in lists, and where the stored image cannot be read. */
  signaturePng: pngSchema.optional(),
});

const versionSchema = contentSchema.extend({
  revision: z.int().min(1).max(INPUT_LIMITS.reportNumber),
  language: z.enum(LANGUAGES).optional(),
});
const signedVersionSchema = versionSchema.extend(signatureSchema.shape);

const commonSchema = z.object({
  id: idSchema,
  number: reportNumberSchema,
  numberPrefix: numberPrefixSchema.optional(),
  companyId: idSchema,
  ...versionSchema.shape,
  clientEmail: shortTextSchema,
  /** The fields that the app filled in for this client, and that therefore follow the client. */
  autoFilled: z.array(z.enum(CLIENT_FIELDS)).optional(),
  billedAt: instantSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** What was signed before each Edit, oldest first. */
  earlierVersions: z.array(signedVersionSchema),
});

export const CONTENT_FIELDS = contentSchema.keyof().options;
export const SIGNATURE_FIELDS = signatureSchema.keyof().options;
export const SIGNED_VERSION_FIELDS = signedVersionSchema.keyof().options;

export type TimeEntry = z.infer<typeof timeEntrySchema>;
export type MaterialLine = z.infer<typeof materialSchema>;
export type ReportContext = z.infer<typeof contextSchema>;
export type SignedVersion = z.infer<typeof signedVersionSchema>;

type Common = z.infer<typeof commonSchema>;
type SignatureFields = z.infer<typeof signatureSchema>;

export type SignedReport = Common &
  SignatureFields & { status: 'signed' | 'exported'; sharedLabels?: undefined };
export type UnsignedReport = Common &
  Partial<Record<keyof SignatureFields, undefined>> & {
    status: 'draft' | 'exported';
    /** As they stood when the report was shared, since it may be signed on paper. */
    sharedLabels?: z.infer<typeof labelsSchema>;
  };
export type Report = SignedReport | UnsignedReport;

/** The fields that an edit may set. */
export type ReportPatch = Partial<
  Omit<Common, 'id' | 'number' | 'numberPrefix' | 'revision' | 'earlierVersions'>
>;

// One object and a check, since a union would parse twice and lose the path of a fault.
export const reportSchema = commonSchema
  .extend({
    status: z.enum(['draft', 'signed', 'exported']),
    sharedLabels: labelsSchema.optional(),
    ...signatureSchema.partial().shape,
  })
  .superRefine((report, context) => {
    const refuse = (field: string) => context.addIssue({ code: 'custom', path: [field] });

    if (report.status !== 'signed' && SIGNATURE_FIELDS.every((field) => !report[field])) return;
    const missing = SIGNATURE_FIELDS.find((field) => field !== 'signaturePng' && !report[field]);
    if (missing) refuse(missing);
    else if (report.status === 'draft' || report.sharedLabels) refuse('status');
  }) as z.ZodType<Report>;
