import xor from 'lodash/xor';
import { useState } from 'react';

import { FlexItem, HStack } from '@/components/Stack';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { ProBadge } from '@/components/ProBadge';
import { CheckRow } from '@/components/Rows';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { PDF_ACCENTS } from '@/constants/tokens';
import { colorSchema, type FieldLayout, type Template } from '@/domain/schemas';
import { STANDARD_LAYOUT } from '@/domain/setup';
import { useTranslate } from '@/hooks/useTranslate';
import { withinLimit } from '@/stores/upgrade';

import { MoveButtons } from './MoveButtons';

const ACCENT_NAMES = Object.keys(PDF_ACCENTS) as (keyof typeof PDF_ACCENTS)[];

export function PdfOptions({
  template,
  onChange,
}: {
  template: Template;
  onChange: (template: Template) => void;
}) {
  const t = useTranslate();
  const [typedColor, setTypedColor] = useState<string>();
  const layout = template.layout ?? STANDARD_LAYOUT;
  const arrange = (patch: Partial<FieldLayout>) =>
    withinLimit('ownLayout', 1, () => onChange({ ...template, layout: { ...layout, ...patch } }));
  function typeColor(text: string) {
    const accentColor = colorSchema.safeParse(text.trim().replace(/^#?/, '#')).data;
    setTypedColor(accentColor ? undefined : text);
    if (accentColor) onChange({ ...template, accentColor });
  }
  return (
    <>
      <Card title={t('preview.title')}>
        {(['header', 'footer'] as const).map((place) => (
          <TextField
            multiline
            key={place}
            testID={`template-${place}`}
            maxLength={INPUT_LIMITS.letterText}
            label={t(`template.${place}`)}
            value={template[`${place}Text`]}
            onChangeText={(text) => onChange({ ...template, [`${place}Text`]: text })}
          />
        ))}
      </Card>
      <Card title={t('template.accent')} style={{ borderLeftWidth: 5, borderColor: template.accentColor }}>
        <HStack wrap>
          {ACCENT_NAMES.map((name) => (
            <FlexItem key={name} minWidth={80}>
              <Chip
                grow
                label={t(`color.${name}`)}
                selected={PDF_ACCENTS[name] === template.accentColor}
                onPress={() => typeColor(PDF_ACCENTS[name])}
              />
            </FlexItem>
          ))}
        </HStack>
        <TextField
          testID="template-accent"
          autoCapitalize="characters"
          label={t('template.customColor')}
          value={typedColor ?? template.accentColor}
          error={typedColor !== undefined && t('template.badColor')}
          onChangeText={typeColor}
        />
      </Card>
      <Card title={t('template.layout')} aside={<ProBadge limit="ownLayout" />}>
        {layout.order.map((block, index) => (
          <HStack wrap style={{ justifyContent: 'flex-end' }} key={block} testID="layout-row">
            <FlexItem minWidth={165}>
              <CheckRow
                disabled={block === 'time'}
                label={t(`block.${block}`)}
                checked={block === 'time' || !layout.hidden.includes(block)}
                onPress={() => block !== 'time' && arrange({ hidden: xor(layout.hidden, [block]) })}
              />
            </FlexItem>
            <MoveButtons
              name={t(`block.${block}`)}
              items={layout.order}
              index={index}
              onReorder={(order) => arrange({ order })}
            />
          </HStack>
        ))}
      </Card>
    </>
  );
}
