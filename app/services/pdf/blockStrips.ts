import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import { oneLine } from '@/domain/formats';

import type { Block, Fact, SignatureBlock, TableBlock } from './document';
import { BODY_WIDTH, CELL_PADDING, SIGNATURE, type TextStyle } from './geometry';
import { gap, heightOf, keptWithNext, pngTag, row, stack, textLines, type Strip } from './markup';

const BLOCK_GAP = 16;
const HALF = BODY_WIDTH / 2;
const TASK_LABEL_WIDTH = 150;
const TICK_WIDTH = 22;
/** Anything taller is laid out line by line, so that it can run over pages. */
const TALLEST_STRIP = 300;

function headingStrips(heading: string | undefined): Strip[] {
  if (!heading) return [gap(BLOCK_GAP / 2)];
  return [gap(BLOCK_GAP), keptWithNext(stack(textLines(heading, 'heading', BODY_WIDTH), 'bar')), gap(5)];
}

function tableStrips({ heading, columns, rows, total }: TableBlock): Strip[] {
  const rest = BODY_WIDTH - sumBy(columns, ({ width }) => width ?? 0);
  const tableRow = (texts: string[], style: TextStyle, className: string) =>
    row(
      columns.map(({ width = rest, align }, index) => ({
        lines: textLines(oneLine(texts[index] ?? ''), style, width - 2 * CELL_PADDING),
        width,
        align,
      })),
      `table ${className}`,
      4,
    );
  const labels = columns.map(({ label }) => label);
  const head = keptWithNext(tableRow(labels, 'label', 'head'));
  // A table with a total is a short summary, and stays in one piece.
  const body = rows.map((texts) => ({
    ...tableRow(texts, 'body', 'line'),
    reprise: head,
    keepWithNext: !!total,
  }));
  return [...headingStrips(heading), head, ...body, ...(total ? [tableRow(total, 'strong', 'band')] : [])];
}

function factsStrips(left: Fact[], right: Fact[]): Strip[] {
  const columns = [left, right]
    .filter((facts) => facts.length > 0)
    .map((facts) =>
      facts.flatMap(({ label, value }) => [
        gap(8),
        ...textLines(label, 'label', HALF).map(keptWithNext),
        ...textLines(value, 'body', HALF - BLOCK_GAP),
      ]),
    );
  if (columns.some((lines) => heightOf(lines) > TALLEST_STRIP)) return columns.flat();
  return [row(columns.map((lines) => ({ lines, width: HALF })))];
}

function taskStrips({ label, items }: { label: string; items: string[] }): Strip[] {
  const width = (BODY_WIDTH - TASK_LABEL_WIDTH) / 2;
  const task = (item: string) => ({
    lines: [stack(textLines(oneLine(item), 'body', width - TICK_WIDTH - 2 * CELL_PADDING), 'ticked')],
    width,
  });
  const pairs = chunk(items, 2);
  return pairs.map((pair, index) => {
    const lead = {
      lines: textLines(index === 0 ? label : '', 'label', TASK_LABEL_WIDTH),
      width: TASK_LABEL_WIDTH,
    };
    return row([lead, ...pair.map(task)], `table ${index === pairs.length - 1 ? 'line' : ''}`, 2);
  });
}

function signatureStrip({ sentence, png, name, caption }: SignatureBlock): Strip {
  const image = { html: png ? pngTag(png, 'ink') : '', height: SIGNATURE.height };
  return stack(
    [
      ...textLines(sentence, 'body', BODY_WIDTH),
      gap(6),
      stack([image], 'signing-line', 2),
      gap(4),
      ...textLines(oneLine(name), 'strong', BODY_WIDTH),
      ...textLines(caption, 'small', BODY_WIDTH),
    ],
    'signature',
  );
}

export function blockStrips(block: Block): Strip[] {
  switch (block.kind) {
    case 'facts':
      return factsStrips(block.left, block.right);
    case 'table':
      return tableStrips(block);
    case 'tasks':
      return [...headingStrips(block.heading), ...block.groups.flatMap(taskStrips)];
    case 'text':
      return [...headingStrips(block.heading), ...textLines(block.text, 'body', BODY_WIDTH)];
    case 'notice':
      return [gap(10), stack(textLines(block.text, 'strong', BODY_WIDTH - 24), 'notice', 8)];
    case 'signature':
      return [gap(24), signatureStrip(block)];
  }
}
