import { z } from 'zod';

// Format 1, as 1.0.0 and 1.1.0 wrote it. It is released, so this file never changes and imports nothing of ours.

/** In the order in which onboarding made the slots. */
export const TASKS = {
  typeOfWork: ['repair', 'maintenance', 'installation', 'emergency', 'cleaning'],
  control: ['completed', 'tested', 'safety', 'areaCleaned', 'instructed'],
  middleBlock: ['followUp', 'orderMaterial', 'quote', 'defect'],
  billing: ['timeAndMaterials', 'fixedPrice', 'warranty', 'contract', 'travel'],
};

const id = z.guid();
const instant = z.iso.datetime({ offset: true });
const day = z.iso.date().regex(/^(19|20|21)/);
const textUpTo = (maxLength: number) => z.string().max(maxLength);
const name = textUpTo(200).regex(/\S/);
const language = z.enum(['de', 'en', 'fr', 'it']);

const company = z.object({
  id,
  name,
  address: textUpTo(1000),
  uid: textUpTo(200).optional(),
  logoUri: textUpTo(1000).optional(),
  createdAt: instant,
});

const technician = z.object({ id, name, label: textUpTo(200).optional(), active: z.boolean() });

const slot = z.object({
  id,
  section: z.enum(['typeOfWork', 'control', 'middleBlock', 'billing']),
  label: name,
  defaultKey: z.enum(Object.values(TASKS).flat()).optional(),
  order: z.int().min(0),
  enabled: z.boolean(),
});

const template = z.object({
  headerText: textUpTo(500),
  footerText: textUpTo(500),
  accentColor: z.string().regex(/^#[0-9a-f]{6}$/i),
  layout: z
    .object({
      order: z.array(z.enum(['time', 'materials', 'tasks', 'notes'])).length(4),
      hidden: z.array(z.enum(['materials', 'tasks', 'notes'])),
    })
    .optional(),
});

export const setupSchema = z.object({
  settings: z.object({ language, disclaimerAccepted: z.boolean() }),
  template,
  companies: z.array(company).min(1),
  technicians: z.array(technician).min(1),
  slots: z.array(slot).max(19),
  lastExportAt: instant.optional(),
});

export const reportSchema = z.object({
  id,
  number: z.int().min(1).max(999_999_999),
  companyId: id,
  type: z.enum(['site', 'day']),
  date: day,
  clientName: textUpTo(200),
  siteAddress: textUpTo(1000).default(''),
  notes: textUpTo(20_000),
  status: z.enum(['draft', 'signed', 'exported']),
  language: language.optional(),
  revision: z.int().min(1).default(1),
  signerName: name.optional(),
  signaturePng: textUpTo(2_000_000).optional(),
  signedAt: instant.optional(),
  frozen: z
    .object({
      company,
      technicians: z.array(technician),
      slots: z.array(slot),
      template,
      signedDay: day,
      signedClock: z.iso.time({ precision: -1 }),
    })
    .optional(),
  createdAt: instant,
  updatedAt: instant,
  technicianIds: z.array(id),
  timeEntries: z
    .array(
      z.object({
        id,
        technicianId: id,
        start: textUpTo(16),
        end: textUpTo(16),
        breakMin: z.union([z.int().min(0), textUpTo(16)]),
        rate: z.literal([100, 150, 200]),
      }),
    )
    .max(1000),
  materials: z
    .array(
      z.object({
        id,
        name: textUpTo(200),
        qty: z.union([z.number().min(0), textUpTo(16)]),
        unit: textUpTo(20),
      }),
    )
    .max(1000),
  checks: z.array(z.object({ slotId: id, checked: z.boolean() })).max(1000),
});
