import { memo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { FlexItem, Fill, HStack } from '@/components/Stack';
import { Notice } from '@/components/Card';
import { NameChips } from '@/components/Chips';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { isBlank, formatQuantity } from '@/domain/formats';
import { materialProblems, stepQuantity, normalizeQuantity } from '@/domain/material';
import type { MaterialLine } from '@/domain/schemas';
import { filterByQuery, type Suggestions } from '@/domain/suggestions';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { getDraft } from '@/stores/draft';
import { activateRow, removeMaterial, updateRow } from '@/stores/rowEdits';

import { RowContainer } from './RowContainer';
import { useDraftSelector, useReportId } from './editorState';

export const MaterialRow = memo(function MaterialRow({
  line,
  known,
}: {
  line: MaterialLine;
  known: Suggestions['materials'];
}) {
  const t = useTranslate();
  const reportId = useReportId();
  const language = useAppLanguage();
  const { id, name, qty, unit } = line;
  const active = useDraftSelector((draft) => draft.activeRowId === id);
  const blocked = useDraftSelector((draft) => !!draft.validationIssue);
  const [fresh] = useState(() => getDraft(reportId).freshRowId === id);
  const [typingQuantity, setTypingQuantity] = useState(false);
  const quantityField = useRef<TextInput>(null);
  const unitField = useRef<TextInput>(null);
  const update = (patch: Partial<MaterialLine>) => updateRow(reportId, 'materials', id, patch);
  const problems = materialProblems(line);
  const badQuantity = problems.qty && !typingQuantity;
  const onFocus = () => activateRow(reportId, id);
  const stepper = (step: 1 | -1) => (
    <IconButton
      icon={step > 0 ? 'add' : 'remove'}
      label={t(step > 0 ? 'editor.more' : 'editor.less', { name: t('field.quantity') })}
      onPress={() => update({ qty: stepQuantity(qty, step) ?? qty })}
    />
  );
  return (
    <RowContainer id={id}>
      <HStack style={{ alignItems: 'flex-end' }}>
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
        <IconButton
          testID="remove-material"
          tone="error"
          icon="trash-outline"
          label={t('editor.removeMaterial')}
          onPress={() => removeMaterial(reportId, id)}
        />
      </HStack>
      {active && !isBlank(name) && (
        <NameChips
          testID="material-match"
          items={filterByQuery(known, name)}
          onPick={(item) => update({ name: item.name, unit: item.unit })}
        />
      )}
      <HStack wrap style={{ alignItems: 'flex-end' }}>
        <FlexItem minWidth={184}>
          <HStack style={{ alignItems: 'flex-end' }}>
            {stepper(-1)}
            <Fill>
              <TextField
                ref={quantityField}
                selectTextOnFocus
                testID="material-qty"
                inputMode="decimal"
                maxLength={INPUT_LIMITS.typedNumber}
                label={t('field.quantity')}
                error={badQuantity}
                value={typeof qty === 'number' ? formatQuantity(qty, language) : qty}
                onFocus={onFocus}
                onNext={() => unitField.current?.focus()}
                onChangeText={(text) => {
                  setTypingQuantity(true);
                  update({ qty: text });
                }}
                onBlur={() => {
                  setTypingQuantity(false);
                  update({ qty: normalizeQuantity(qty) });
                }}
              />
            </Fill>
            {stepper(1)}
          </HStack>
        </FlexItem>
        <FlexItem minWidth={100}>
          <TextField
            ref={unitField}
            testID="material-unit"
            autoCapitalize="none"
            maxLength={INPUT_LIMITS.unit}
            label={t('field.unit')}
            value={unit}
            onFocus={onFocus}
            onChangeText={(text) => update({ unit: text })}
          />
        </FlexItem>
      </HStack>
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
    </RowContainer>
  );
});
