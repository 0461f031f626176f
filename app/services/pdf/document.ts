import type { Language } from '@/constants/languages';
import type { Company, Template } from '@/domain/schemas';

// What a sheet says, as plain text. Widths, line breaks and pages are worked out from it.

export interface Column {
  /** A table whose labels are all empty has no head. */
  label: string;
  align?: 'right';
  /**
   * On a phone's screen: the row's title, the line beneath it, or the figure at its right.
   * On paper the titles take the spare width; without any, the first column does.
   */
  role?: 'title' | 'detail' | 'figure';
}

export interface StyledCell {
  /** Line breaks are kept. */
  text: string;
  /** How many columns it covers. A cell over several is left-aligned unless it says otherwise. */
  span?: number;
  align?: 'left' | 'right';
  bold?: boolean;
  muted?: boolean;
}

export type TableCell = string | StyledCell;

export interface StyledRow {
  cells: TableCell[];
  /** `muted` is a day off, `group` heads the rows below it, and the others sum the rows above. */
  style?: 'muted' | 'group' | 'subtotal' | 'total';
  /** Small print under the row, from the first title column on. */
  note?: string;
  /** Belongs to the row above, so that no rule and no page break parts them. */
  continues?: boolean;
}

export interface SheetTable {
  kind: 'table';
  heading?: string;
  columns: Column[];
  rows: (TableCell[] | StyledRow)[];
  /** A last row in the style `total`. */
  total?: TableCell[];
  /** Smaller type and lower rows. */
  dense?: boolean;
  /** A few figures on a grey band, kept in one piece and with what they sum. */
  summary?: boolean;
}

/** A table plain enough for a phone's screen too. */
export interface TableBlock extends SheetTable {
  rows: string[][];
  total?: string[];
}

export interface Fact {
  label: string;
  value: string;
}

export interface FactsBlock {
  kind: 'facts';
  /** An address block, its first value large. */
  left: Fact[];
  /** A list beside it, each value next to its label. */
  right: Fact[];
}

export interface TasksBlock {
  kind: 'tasks';
  heading: string;
  groups: { label: string; items: string[] }[];
}

export interface SignatureLine {
  /** What stands on the line: a signature's image or a text. With neither it is left for a pen. */
  png?: string;
  text?: string;
  /** Under the line, in bold. */
  name?: string;
  caption: string;
}

export interface SignatureBlock {
  kind: 'signature';
  sentence?: string;
  /** Side by side. */
  lines: SignatureLine[];
}

/** What a report is made of. The screens show these blocks too. */
export type Block =
  | TableBlock
  | FactsBlock
  | TasksBlock
  | SignatureBlock
  | { kind: 'text'; heading?: string; text: string; small?: boolean }
  | { kind: 'notice'; text: string };

/** Side by side while both are short, else one after the other. */
export interface PairBlock {
  kind: 'pair';
  left: SheetBlock[];
  right: SheetBlock[];
}

export type SheetBlock = Block | SheetTable | PairBlock;

/** A run of pages under one head, numbered from 1. */
export interface Sheet {
  /** Both are the document's unless the sheet has its own. */
  language?: Language;
  template?: Template;
  /** Without one there is no letterhead. */
  company?: Company;
  logoPng?: string;
  /** Every page repeats the title, the subtitle, the reference and the stamp. */
  title: string;
  /** Whose sheet it is. */
  subtitle?: string;
  /** The report's number or the month. */
  reference: string;
  /** Leaves the reference out beside the title, since the sheet's facts give it. */
  referenceInFacts?: boolean;
  /** A word or two in a frame, such as "Not signed". */
  stamp?: string;
  /** Puts title and letterhead side by side and lowers the signature lines, to leave room for a long table. */
  compact?: boolean;
  blocks: SheetBlock[];
}

export interface PrintDocument {
  language: Language;
  template: Template;
  sheets: Sheet[];
  fileName: string;
  subject: string;
}
