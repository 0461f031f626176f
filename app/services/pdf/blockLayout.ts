import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { oneLine } from '@/domain/formats';

import type {
  Fact,
  FactsBlock,
  PairBlock,
  SheetBlock,
  SignatureBlock,
  SignatureLine,
  TasksBlock,
} from './document';
import { GUTTER, INK_HEIGHT, INSET, SPACINGS, type Frame } from './geometry';
import {
  gap,
  heightOf,
  isTooTall,
  keptWithNext,
  pngUrl,
  row,
  spacer,
  stack,
  textLines,
  widthFor,
  withoutStrayLines,
  type PageBox,
  type RowCell,
} from './markup';
import { tableBoxes } from './tableLayout';

const FACT_LIST_WIDTH = 250;
const TASK_COLUMNS = 3;
const TICK_WIDTH = 20;
/** Above a signature line on a compact sheet. */
const PEN_HEIGHT = 30;
/** Brings a label down to the baseline of the body text beside it. */
const LABEL_DROP = 3;

const blockGap = ({ spacing, compact }: Frame) => (compact ? spacing.blockGap / 2 + 2 : spacing.blockGap);

function headingBoxes(heading: string | undefined, frame: Frame): PageBox[] {
  if (!heading) return [gap(6)];
  const title = stack(textLines(heading, 'heading', frame.width - INSET), 'bar');
  return [gap(blockGap(frame)), keptWithNext(title), gap(frame.compact ? 3 : 6)];
}

const addressBlock = (facts: Fact[], width: number) =>
  facts.flatMap(({ label, value }, index) => [
    gap(index === 0 ? 6 : 8),
    ...textLines(label, 'label', width).map(keptWithNext),
    gap(1),
    ...textLines(value, index === 0 ? 'name' : 'body', width),
  ]);

function factList(facts: Fact[], frame: Frame): PageBox[] {
  const rows = facts.map(({ label, value }) => [
    { text: label, muted: true },
    { text: value, bold: true },
  ]);
  const columns = [{ label: '' }, { label: '', align: 'right' as const }];
  return tableBoxes({ kind: 'table', columns, rows }, { ...frame, spacing: SPACINGS.regular });
}

function factsBoxes({ left, right }: FactsBlock, frame: Frame): PageBox[] {
  if (right.length === 0) return addressBlock(left, frame.width);
  const values = right.flatMap(({ value }) => value.split('\n'));
  const labels = right.map(({ label }) => label);
  const unbroken = widthFor(labels, 'body') + widthFor(values, 'strong') + 3 * INSET;
  const listWidth = clamp(unbroken, FACT_LIST_WIDTH, Math.max(FACT_LIST_WIDTH, frame.width / 2));
  const list = { lines: factList(right, { ...frame, width: listWidth }), width: listWidth };
  const width = frame.width - listWidth - GUTTER;
  const address = left.length > 0 ? [{ lines: addressBlock(left, width), width }, spacer(GUTTER)] : [];
  const beside = row([...address, list]);
  return isTooTall(beside) ? [...factList(right, frame), ...addressBlock(left, frame.width)] : [beside];
}

/** Tasks flow over a grid, each taking as many of its columns as it needs. */
function taskRows(items: string[], room: number): RowCell[][] {
  const column = Math.floor(room / TASK_COLUMNS);
  const rows: RowCell[][] = [];
  for (const item of items.map(oneLine)) {
    const columns = Math.ceil((widthFor([item], 'body') + TICK_WIDTH + INSET) / column);
    const width = Math.min(columns, TASK_COLUMNS) * column;
    const cell = { lines: [stack(textLines(item, 'body', width - TICK_WIDTH - INSET), 'ticked')], width };
    const last = rows.at(-1);
    if (last && sumBy(last, 'width') + width <= room) last.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

function taskBoxes({ groups }: TasksBlock, { width, spacing }: Frame): PageBox[] {
  const labels = groups.map(({ label }) => oneLine(label));
  const lead = Math.min(Math.floor(width / 3), widthFor(labels, 'label') + 2 * INSET);
  const { padding } = spacing.row;
  return groups.flatMap(({ label, items }) =>
    taskRows(items, width - INSET - lead).map((tasks, index, rows) => {
      const lines = index === 0 ? [gap(LABEL_DROP), ...textLines(oneLine(label), 'label', lead - INSET)] : [];
      const cells = [spacer(INSET), { lines, width: lead }, ...tasks];
      const above = index === 0 ? padding : 2;
      return index === rows.length - 1
        ? row(cells, 'line', above, padding)
        : keptWithNext(row(cells, '', above, 0));
    }),
  );
}

function signatureBox({ sentence, lines }: SignatureBlock, frame: Frame): PageBox {
  const count = Math.max(2, lines.length);
  const width = Math.floor((frame.width - (count - 1) * GUTTER) / count);
  const onLine = ({ png, text }: SignatureLine): PageBox[] => {
    if (png)
      return [stack([{ html: `<img class="ink" alt="" src="${pngUrl(png)}">`, height: INK_HEIGHT }], 'pad')];
    return text ? [...textLines(text, 'body', width), gap(3)] : [];
  };
  const filled = lines.map((line) => ({ ...line, content: onLine(line) }));
  const height = Math.max(
    frame.compact ? PEN_HEIGHT : INK_HEIGHT,
    ...filled.map(({ content }) => heightOf(content)),
  );
  const cells = filled.flatMap(({ content, name, caption }) => [
    spacer(GUTTER),
    {
      lines: [
        stack(content, 'signing-line', height - heightOf(content), 2),
        gap(3),
        ...(name ? textLines(oneLine(name), frame.compact ? 'dense10Bold' : 'strong', width) : []),
        ...textLines(caption, 'small', width),
      ],
      width,
    },
  ]);
  return stack([
    ...(sentence ? [...textLines(sentence, 'body', frame.width), gap(4)] : []),
    row(cells.slice(1)),
  ]);
}

function pairBoxes({ left, right }: PairBlock, frame: Frame): PageBox[] {
  const width = (frame.width - GUTTER) / 2;
  const side = (blocks: SheetBlock[]) => ({ lines: layOutBlocks(blocks, { ...frame, width }), width });
  const beside = row([side(left), spacer(GUTTER), side(right)]);
  return isTooTall(beside) ? layOutBlocks([...left, ...right], frame) : [beside];
}

function blockBoxes(block: SheetBlock, frame: Frame): PageBox[] {
  const textWidth = frame.width - 2 * INSET;
  switch (block.kind) {
    case 'facts':
      return [gap(blockGap(frame) / 2), ...factsBoxes(block, frame)];
    case 'table':
      return [...headingBoxes(block.heading, frame), ...tableBoxes(block, frame)];
    case 'tasks':
      return [...headingBoxes(block.heading, frame), ...taskBoxes(block, frame)];
    case 'text': {
      const lines = textLines(block.text, block.small ? 'small' : 'body', textWidth);
      const inset = lines.map((line) => ({ ...line, ...stack([line], 'inset') }));
      return [...headingBoxes(block.heading, frame), ...withoutStrayLines(inset)];
    }
    case 'notice': {
      const { bold, padding } = frame.compact ? frame.spacing.denseRow : frame.spacing.row;
      return [gap(8), stack(textLines(block.text, bold, textWidth), 'notice', padding + 1, padding + 3)];
    }
    case 'pair':
      return pairBoxes(block, frame);
    case 'signature':
      return [gap(blockGap(frame) + (frame.compact ? 0 : 8)), signatureBox(block, frame)];
  }
}

/** Neither a signature, a sum nor a remark on it may stand on a page without what it is about. */
const followsOn = (block: SheetBlock) =>
  block.kind === 'signature' ||
  block.kind === 'notice' ||
  (block.kind === 'table' && block.summary) ||
  (block.kind === 'text' && !block.heading);

export const layOutBlocks = (blocks: SheetBlock[], frame: Frame): PageBox[] =>
  blocks.flatMap((block, index) => {
    const boxes = blockBoxes(block, frame);
    const next = blocks[index + 1];
    return next && followsOn(next) ? [...boxes.slice(0, -1), ...boxes.slice(-1).map(keptWithNext)] : boxes;
  });
