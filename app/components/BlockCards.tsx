import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { Block, Column, TableBlock } from '@/services/pdf/document';

import { AppText } from './AppText';
import { Card, CardSection, Notice } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { HStack, VStack } from './Stack';
import { Tag } from './Tag';

const styles = StyleSheet.create({
  facts: { columnGap: SPACE.lg, alignItems: 'flex-start' },
  fact: { maxWidth: '100%' },
  group: { gap: SPACE.xs },
});

function tableRows({ columns, rows, total, heading }: TableBlock) {
  return [...rows, ...(total ? [total] : [])].map((cells, index) => {
    const having = (role: Column['role']) =>
      columns.flatMap(({ role: own, label }, at) =>
        own === role && cells[at] ? [{ label, text: cells[at] }] : [],
      );
    const joined = (role: Column['role']) =>
      having(role)
        .map(({ text }) => text)
        .join(' ');
    // The labels of sums are long, so each gets a line.
    const detail = having('detail')
      .map(({ label, text }) => `${label}\u00a0${text}`)
      .join(total ? '\n' : ' · ');
    return (
      <ListRow
        key={index}
        divided={index > 0 || heading !== undefined}
        strong={cells === total}
        title={joined('title')}
        detail={detail}
        figure={joined('figure')}
      />
    );
  });
}

function blockBody(block: Block) {
  switch (block.kind) {
    case 'facts':
      return (
        <HStack wrap style={styles.facts}>
          {[...block.left, ...block.right].map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <AppText variant="small" tone="secondary">
                {label}
              </AppText>
              <AppText variant="label">{value}</AppText>
            </View>
          ))}
        </HStack>
      );
    case 'table':
      return tableRows(block);
    case 'tasks':
      return block.groups.map(({ label, items }, position) => (
        <VStack key={position} style={styles.group}>
          <AppText variant="tag" tone="secondary">
            {label}
          </AppText>
          {items.map((item, index) => (
            <HStack key={index}>
              <Icon name="checkmark" color="success" size={20} />
              <AppText>{item}</AppText>
            </HStack>
          ))}
        </VStack>
      ));
    case 'notice':
      return <Notice text={block.text} />;
    case 'text':
      return <AppText>{block.text}</AppText>;
    case 'signature':
      return null;
  }
}

/** The PDF's blocks, laid out for a phone's screen. `tag` marks each heading. */
export const BlockCards = ({ blocks, tag }: { blocks: Block[]; tag?: string }) =>
  blocks.map((block, index) => {
    const title = 'heading' in block ? block.heading : undefined;
    const isTable = block.kind === 'table';
    return (
      <Card key={index} flush={isTable || !!title} title={title} aside={!!tag && <Tag label={tag} />}>
        {title && !isTable ? <CardSection>{blockBody(block)}</CardSection> : blockBody(block)}
      </Card>
    );
  });
