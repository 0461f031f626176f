import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { Block } from '@/services/pdf/document';

import { AppText } from './AppText';
import { Card, CardSection, Notice } from './Card';
import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { TableRows } from './TableRows';
import { Tag } from './Tag';

const styles = StyleSheet.create({
  facts: { columnGap: SPACE.lg, alignItems: 'flex-start' },
  fact: { maxWidth: '100%' },
  group: { gap: SPACE.xs },
});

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
      return <TableRows table={block} />;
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
