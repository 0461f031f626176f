import { memo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { RoundButton } from '@/components/ActionButton';
import { Column, Fill, Inline } from '@/components/Arrangement';
import { Notice } from '@/components/Card';
import { NameChips } from '@/components/Chips';
import { TextField } from '@/components/TextField';
import { CEILINGS } from '@/constants/ceilings';
import { isBlank, printQuantity } from '@/domain/formats';
import { materialProblems, stepQuantity, tidyQuantity } from '@/domain/material';
import type { MaterialLine } from '@/domain/schemas';
import { narrow, type Memory } from '@/domain/suggestions';
import { useAppLanguage, useWords } from '@/hooks/useWords';
import { useDraft } from '@/stores/draft';
import { activateRow, removeMaterial, updateRow } from '@/stores/rowEdits';

import { RowFrame } from './RowFrame';

export const MaterialRow = memo(function MaterialRow({
  line,
  known,
}: {
  line: MaterialLine;
  known: Memory['materials'];
}) {
  const t = useWords();
  const language = useAppLanguage();
  const { id, name, qty, unit } = line;
  const active = useDraft((draft) => draft.activeRowId === id);
  const blocked = useDraft((draft) => !!draft.obstacle);
  const [fresh] = useState(() => useDraft.getState().freshRowId === id);
  const [typingQuantity, setTypingQuantity] = useState(false);
  const quantityField = useRef<TextInput>(null);
  const unitField = useRef<TextInput>(null);
  const update = (patch: Partial<MaterialLine>) => updateRow('materials', id, patch);
  const problems = materialProblems(line);
  const badQuantity = problems.qty && !typingQuantity;
  const onFocus = () => activateRow(id);
  const stepper = (step: 1 | -1) => (
    <RoundButton
      icon={step > 0 ? 'add' : 'remove'}
      label={t(step > 0 ? 'editor.more' : 'editor.less', { name: t('field.quantity') })}
      onPress={() => update({ qty: stepQuantity(qty, step) ?? qty })}
    />
  );
  return (
    <RowFrame id={id}>
      <Inline style={{ alignItems: 'flex-end' }}>
        <Fill>
          <TextField
            testID="material-name"
            autoFocus={fresh}
            label={t('field.description')}
            value={name}
            error={problems.name && (blocked || !active) && t('common.required')}
            onFocus={onFocus}
            onChangeText={(text) => update({ name: text })}
            onNext={() => quantityField.current?.focus()}
          />
        </Fill>
        <RoundButton
          testID="remove-material"
          tone="error"
          icon="trash-outline"
          label={t('editor.removeMaterial')}
          onPress={() => removeMaterial(id)}
        />
      </Inline>
      {active && !isBlank(name) && (
        <NameChips
          testID="material-match"
          items={narrow(known, name)}
          onPick={(item) => update({ name: item.name, unit: item.unit })}
        />
      )}
      <Inline wrap style={{ alignItems: 'flex-end' }}>
        <Column least={184}>
          <Inline style={{ alignItems: 'flex-end' }}>
            {stepper(-1)}
            <Fill>
              <TextField
                ref={quantityField}
                selectTextOnFocus
                testID="material-qty"
                inputMode="decimal"
                most={CEILINGS.typedNumber}
                label={t('field.quantity')}
                error={badQuantity}
                value={typeof qty === 'number' ? printQuantity(qty, language) : qty}
                onFocus={onFocus}
                onNext={() => unitField.current?.focus()}
                onChangeText={(text) => {
                  setTypingQuantity(true);
                  update({ qty: text });
                }}
                onBlur={() => {
                  setTypingQuantity(false);
                  update({ qty: tidyQuantity(qty) });
                }}
              />
            </Fill>
            {stepper(1)}
          </Inline>
        </Column>
        <Column least={100}>
          <TextField
            ref={unitField}
            testID="material-unit"
            autoCapitalize="none"
            most={CEILINGS.unit}
            label={t('field.unit')}
            value={unit}
            onFocus={onFocus}
            onChangeText={(text) => update({ unit: text })}
          />
        </Column>
      </Inline>
      {badQuantity && <Notice testID="material-error" tone="error" text={t('problem.quantity')} />}
      {active && (
        <NameChips
          testID="unit-suggestion"
          items={t('editor.units')
            .split(',')
            .map((option) => ({ name: option }))}
          onPick={(option) => update({ unit: option.name })}
        />
      )}
    </RowFrame>
  );
});
