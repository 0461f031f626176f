import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { FlexItem, HStack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { SPACE, TARGET } from '@/constants/tokens';
import type { Template } from '@/domain/schemas';
import type { TemplateSettings } from '@/domain/templateEdits';
import { useTranslate } from '@/hooks/useTranslate';

import { AccentPicker } from './AccentPicker';
import { SamplePage } from './SamplePage';
import type { EditTemplate } from './useTemplateSettings';

const THREE_SWATCHES = 3 * TARGET.min;
const PAGE_WIDTH = { min: 96, max: 180 };

const styles = StyleSheet.create({ top: { gap: SPACE.gutter, justifyContent: 'center' } });

export function LetterheadCard({ settings, edit }: { settings: TemplateSettings; edit: EditTemplate }) {
  const t = useTranslate();
  const besideSwatches = useWindowDimensions().width - 5 * SPACE.md - THREE_SWATCHES;
  const change = (patch: Partial<Template>) =>
    edit((old) => ({ ...old, template: { ...old.template, ...patch } }));
  return (
    <Card icon="color-palette-outline" title={t('template.letterhead')}>
      <HStack wrap style={styles.top}>
        <SamplePage settings={settings} width={clamp(besideSwatches, PAGE_WIDTH.min, PAGE_WIDTH.max)} />
        <FlexItem minWidth={THREE_SWATCHES}>
          <AccentPicker
            color={settings.template.accentColor}
            onPick={(accentColor) => change({ accentColor })}
          />
        </FlexItem>
      </HStack>
      {(['header', 'footer'] as const).map((place) => (
        <TextField
          multiline
          key={place}
          testID={`template-${place}`}
          maxLength={INPUT_LIMITS.letterText}
          label={t(`template.${place}`)}
          value={settings.template[`${place}Text`]}
          onChangeText={(text) => change({ [`${place}Text`]: text })}
        />
      ))}
    </Card>
  );
}
