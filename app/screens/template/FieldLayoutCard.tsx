import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, useCardStyles } from '@/components/Card';
import { FlexItem } from '@/components/Stack';
import type { FieldLayout } from '@/domain/schemas';
import { withBlockAt, withBlockShown } from '@/domain/templateEdits';
import { useTranslate } from '@/hooks/useTranslate';

import { GroupHeading } from './GroupHeading';
import { MoveButton, ShowSwitch, SwitchCaption, useRowStyles } from './RowControls';
import type { EditTemplate } from './useTemplateSettings';

interface FieldLayoutCardProps {
  layout: FieldLayout;
  edit: EditTemplate;
}

export const FieldLayoutCard = memo(function FieldLayoutCard({ layout, edit }: FieldLayoutCardProps) {
  const t = useTranslate();
  const styles = useRowStyles();
  const { hairline } = useCardStyles();
  return (
    <>
      <GroupHeading
        title={t('template.layout')}
        hint={t('template.layoutHint')}
        lock={{ limit: 'ownLayout' }}
      />
      <Card flush title={t('template.blocks')} aside={<SwitchCaption />}>
        {layout.order.map((block, index) => {
          const name = t(`block.${block}`);
          const shown = block === 'time' || !layout.hidden.includes(block);
          const moveTo = (to: number) => edit((old) => withBlockAt(old, block, to));
          return (
            <View key={block} testID="layout-row" style={[styles.line, hairline]}>
              <FlexItem minWidth={105}>
                <AppText variant="detail" tone={shown ? 'text' : 'secondary'}>
                  {name}
                </AppText>
              </FlexItem>
              <View style={styles.group}>
                <MoveButton
                  direction="up"
                  name={name}
                  disabled={index === 0}
                  onPress={() => moveTo(index - 1)}
                />
                <MoveButton
                  direction="down"
                  name={name}
                  disabled={index === layout.order.length - 1}
                  onPress={() => moveTo(index + 1)}
                />
                <ShowSwitch
                  name={name}
                  on={shown}
                  disabled={block === 'time'}
                  onPress={() => edit((old) => withBlockShown(old, block, !shown))}
                />
              </View>
            </View>
          );
        })}
      </Card>
    </>
  );
});
