import { Fragment } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { Block, TableBlock } from '@/services/pdf/document';

import { AppText } from './AppText';
import { FlexItem, HStack } from './Stack';
import { Card } from './Card';
import { Icon } from './Icon';

function TableLine({
  table: { columns },
  cells,
  bold,
}: {
  table: TableBlock;
  cells: string[];
  bold?: boolean;
}) {
  const having = (role: string) =>
    columns.flatMap((column, index) => (column.role === role ? [{ ...column, text: cells[index] }] : []));
  const joined = (role: string) =>
    having(role)
      .map(({ text }) => text)
      .join(' ');
  const details = having('detail')
    .map(({ label, text }) => `${label}\u00a0${text}`)
    .join(' · ');
  return (
    <View>
      <HStack wrap style={{ rowGap: 0 }}>
        <FlexItem minWidth={110}>
          <AppText variant={bold ? 'strong' : 'body'}>{joined('title')}</AppText>
        </FlexItem>
        <AppText variant="strong">{joined('figure')}</AppText>
      </HStack>
      {details !== '' && (
        <AppText variant="small" tone="secondary">
          {details}
        </AppText>
      )}
    </View>
  );
}

/** The total of a single row would only repeat it. */
const linesOf = ({ rows, total }: TableBlock) => (total ? [...(rows.length > 1 ? rows : []), total] : rows);

function blockBody(block: Block) {
  switch (block.kind) {
    case 'facts':
      return (
        <HStack wrap style={{ columnGap: SPACE.lg, alignItems: 'flex-start' }}>
          {[...block.left, ...block.right].map(({ label, value }) => (
            <View key={label} style={{ maxWidth: '100%' }}>
              <AppText variant="small" tone="secondary">
                {label}
              </AppText>
              <AppText variant="label">{value}</AppText>
            </View>
          ))}
        </HStack>
      );
    case 'table':
      return linesOf(block).map((cells, index) => (
        <TableLine key={index} table={block} cells={cells} bold={cells === block.total} />
      ));
    case 'tasks':
      return block.groups.map(({ label, items }) => (
        <Fragment key={label}>
          <AppText variant="tag" tone="secondary">
            {label}
          </AppText>
          {items.map((item, index) => (
            <HStack key={index}>
              <Icon name="checkbox" color="success" />
              <AppText>{item}</AppText>
            </HStack>
          ))}
        </Fragment>
      ));
    case 'signature':
      return null;
    default:
      return <AppText>{block.text}</AppText>;
  }
}

/** The PDF's blocks, laid out for a phone's screen. */
export const BlockCards = ({ blocks }: { blocks: Block[] }) =>
  blocks.map((block, index) => (
    <Card key={index} style={{ gap: 8 }} title={'heading' in block ? block.heading : undefined}>
      {blockBody(block)}
    </Card>
  ));
