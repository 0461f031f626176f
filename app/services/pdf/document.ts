import type { Language } from '@/constants/languages';
import type { Company, Template } from '@/domain/schemas';

// What a sheet says, as plain text. The signing screen and the PDF both show these blocks.

export interface Column {
  label: string;
  /** In CSS pixels. The columns without one share the rest. */
  width?: number;
  /** On a phone's screen: the row's title, the line beneath it, or the figure at its right. */
  role: 'title' | 'detail' | 'figure';
  align?: 'right';
}

export interface TableBlock {
  kind: 'table';
  heading?: string;
  columns: Column[];
  rows: string[][];
  total?: string[];
}

export interface Fact {
  label: string;
  value: string;
}

export interface SignatureBlock {
  kind: 'signature';
  sentence: string;
  png?: string;
  name: string;
  caption: string;
}

export type Block =
  | TableBlock
  | SignatureBlock
  | { kind: 'facts'; left: Fact[]; right: Fact[] }
  | { kind: 'tasks'; heading: string; groups: { label: string; items: string[] }[] }
  | { kind: 'text'; heading?: string; text: string }
  | { kind: 'notice'; text: string };

/** A run of pages under one letterhead. */
export interface Sheet {
  company: Company;
  logoPng?: string;
  title: string;
  /** The report's number or the month; every page repeats it. */
  reference: string;
  blocks: Block[];
}

export interface PrintDocument {
  language: Language;
  template: Template;
  sheets: Sheet[];
  fileName: string;
  subject: string;
}
