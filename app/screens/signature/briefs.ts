import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';

import { oneLine } from '@/domain/formats';
import type { Translate } from '@/locales';
import type { Block } from '@/services/pdf/document';

export type BriefKind = 'tasks' | 'notes' | 'materials';
export type BriefItems = Record<BriefKind, string[]>;

/** The first items of a list in a few lines, and how many were left out. */
export interface Brief {
  kind: BriefKind;
  text: string;
  more: number;
  lines: number;
}

export interface BriefRoom {
  height: number;
  lineHeight: number;
  /** What a row needs besides its lines. */
  rowPadding: number;
  /** In characters. */
  lineLength: number;
}

const KINDS: BriefKind[] = ['tasks', 'notes', 'materials'];
/** Of "and 12 more" in the wordiest language. */
const MORE_LENGTH = 15;
/** What is lost, on average, where a line breaks between words. */
const BREAK_LOSS = 5;
/** How many lines each kind may take, from ample room to little. */
const PLANS: Record<BriefKind, number>[] = [
  { tasks: 4, notes: 4, materials: 4 },
  { tasks: 3, notes: 2, materials: 3 },
  { tasks: 2, notes: 2, materials: 2 },
  { tasks: 2, notes: 1, materials: 2 },
  { tasks: 1, notes: 1, materials: 2 },
  { tasks: 1, notes: 1, materials: 1 },
];

/** Ends after a whole word, unless that would lose half of the room. */
export function shorten(text: string, length: number): string {
  const atWord = truncate(text, { length, omission: '…', separator: /[,.;:]? / });
  return atWord.length > length / 2 ? atWord : truncate(text, { length, omission: '…' });
}

/** Read from the blocks that print, so that the summary can say nothing that the PDF does not. */
export function briefItems(blocks: Block[], t: Translate): BriefItems {
  const items: BriefItems = { tasks: [], notes: [], materials: [] };
  for (const block of blocks) {
    if (block.kind === 'tasks') items.tasks = block.groups.flatMap((group) => group.items);
    if (block.kind === 'text') items.notes = [oneLine(block.text)];
    if (block.kind === 'table' && block.heading === t('block.materials'))
      items.materials = block.rows.map(
        ([name, ...amount]) => `${amount.filter(Boolean).join('\u00a0')} ${name}`,
      );
  }
  return items;
}

function briefOf(kind: BriefKind, items: string[], maxLines: number, lineLength: number): Brief {
  const perLine = lineLength - BREAK_LOSS;
  const roomFor = (count: number) =>
    maxLines * perLine + BREAK_LOSS - (count < items.length ? MORE_LENGTH : 0);
  const listOf = (count: number) => items.slice(0, count).join(', ');
  let count = Math.min(items.length, maxLines * perLine);
  while (count > 1 && listOf(count).length > roomFor(count)) count--;
  const text = shorten(listOf(count), roomFor(count));
  const spareLines = Math.floor((roomFor(count) - text.length) / perLine);
  return { kind, text, more: items.length - count, lines: Math.max(1, maxLines - spareLines) };
}

/** As much as fits the room. With next to none, the note counts as one more item of the work. */
export function fitBriefs(
  items: BriefItems,
  { height, lineHeight, rowPadding, lineLength }: BriefRoom,
): Brief[] {
  const briefsOf = (lists: BriefItems, plan?: Record<BriefKind, number>) =>
    KINDS.filter((kind) => lists[kind].length > 0).map((kind) =>
      briefOf(kind, lists[kind], plan?.[kind] ?? 1, lineLength),
    );
  for (const plan of PLANS) {
    const briefs = briefsOf(items, plan);
    if (sumBy(briefs, ({ lines }) => lines * lineHeight + rowPadding) <= height) return briefs;
  }
  const { tasks, notes } = items;
  return briefsOf(tasks.length > 0 ? { ...items, tasks: [...tasks, ...notes], notes: [] } : items);
}
