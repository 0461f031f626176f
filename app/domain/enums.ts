export const RATES = [100, 150, 200] as const;
export type Rate = (typeof RATES)[number];

export const SECTIONS = ['typeOfWork', 'control', 'middleBlock', 'billing'] as const;
export type Section = (typeof SECTIONS)[number];

export const DEFAULT_TASKS = {
  typeOfWork: ['repair', 'maintenance', 'installation', 'emergency', 'cleaning'],
  control: ['completed', 'tested', 'safety', 'areaCleaned', 'instructed'],
  middleBlock: ['followUp', 'orderMaterial', 'quote', 'defect'],
  billing: ['timeAndMaterials', 'fixedPrice', 'warranty', 'contract', 'travel'],
} as const satisfies Record<Section, readonly string[]>;
export const DEFAULT_TASK_KEYS = SECTIONS.flatMap((section) => DEFAULT_TASKS[section]);

export const OPTIONAL_BLOCKS = ['materials', 'tasks', 'notes'] as const;
export const LAYOUT_BLOCKS = ['time', ...OPTIONAL_BLOCKS] as const;
export type LayoutBlock = (typeof LAYOUT_BLOCKS)[number];

/** What the app remembers for a client. */
export const CLIENT_FIELDS = ['siteAddress', 'clientEmail', 'language'] as const;

export const SUGGESTION_KINDS = ['client', 'site', 'material', 'signer'] as const;

export const ABSENCE_KINDS = [
  'holiday',
  'publicHoliday',
  'sickness',
  'accident',
  'service',
  'training',
  'inLieu',
  'other',
] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];
