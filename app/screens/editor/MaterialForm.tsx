import { memo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { Chip, ChipStrip } from '@/components/Chips';
import { Fill, FlexItem, HStack } from '@/components/Stack';
import { SuggestionChips } from '@/components/SuggestionChips';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { isBlank } from '@/domain/formats';
import { isEmptyMaterial, materialProblems, normalizeQuantity, stepQuantity } from '@/domain/material';
import { parseQuantity } from '@/domain/parsing';
import type { MaterialLine } from '@/domain/schemas';
import type { Suggestions } from '@/domain/suggestions';
import { standardUnits } from '@/domain/units';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { afterPress } from '@/platform/afterPress';
import { fillMaterial, removeMaterial, updateMaterial } from '@/stores/rowEdits';

import { RowContainer, useRowIssue } from './RowContainer';
import { MessageOffers, MessageTexts } from './RowMessages';
import { useReportId } from './editorState';
import { quantityError, quantityText } from './materialMessages';
import { useTypingPause } from './useTypingPause';

/** A longer unit gets a line to itself. */
const SHORT_UNIT = 8;

const UnitChips = memo(function UnitChips({ lineId }: { lineId: string }) {
  const reportId = useReportId();
  return (
    <ChipStrip>
      {standardUnits(useAppLanguage()).map((unit) => (
        <Chip
          key={unit}
          testID="unit-suggestion"
          label={unit}
          onPress={() => updateMaterial(reportId, lineId, { unit })}
        />
      ))}
    </ChipStrip>
  );
});

/** The open line. */
export function MaterialForm({ line, suggestions }: { line: MaterialLine; suggestions: Suggestions }) {
  const t = useTranslate();
  const reportId = useReportId();
  const language = useAppLanguage();
  const { id, name, qty, unit } = line;
  const blocked = !!useRowIssue(id);
  const [opened] = useState(line);
  const [settledQty, typing] = useTypingPause(qty);
  const quantityField = useRef<TextInput>(null);
  const unitField = useRef<TextInput>(null);

  const change = (patch: Partial<MaterialLine>) => updateMaterial(reportId, id, patch);
  function setQuantity(quantity: MaterialLine['qty']) {
    typing.finish();
    change({ qty: quantity });
  }

  const isNew = isEmptyMaterial(opened);
  const problems = materialProblems(line);
  const badQuantity = problems.qty && parseQuantity(settledQty) === undefined;
  const messages = badQuantity ? [quantityError(settledQty, language, setQuantity)] : [];
  const stepper = (step: 1 | -1) => (
    <IconButton
      icon={step > 0 ? 'add' : 'remove'}
      label={t(step > 0 ? 'editor.more' : 'editor.less', { name: t('field.quantity') })}
      onPress={() => setQuantity(stepQuantity(qty, step) ?? qty)}
    />
  );

  return (
    <RowContainer id={id}>
      <HStack>
        <Fill>
          <TextField
            wrapping
            testID="material-name"
            autoFocus={isNew}
            label={t('field.description')}
            value={name}
            error={problems.name && (blocked || (!isNew && isBlank(opened.name))) && t('common.required')}
            onChangeText={(text) => change({ name: text })}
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
      {name !== opened.name && !isBlank(name) && (
        <SuggestionChips
          kind="material"
          testID="material-match"
          items={suggestions.matchMaterials(name)}
          onPick={(item) => fillMaterial(reportId, line, item)}
        />
      )}
      <HStack>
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
            value={quantityText(qty, language)}
            onNext={() => unitField.current?.focus()}
            onChangeText={(text) => {
              typing.keystroke();
              change({ qty: text });
            }}
            onBlur={() => {
              afterPress(typing.finish);
              change({ qty: normalizeQuantity(qty) });
            }}
          />
        </Fill>
        {stepper(1)}
      </HStack>
      <MessageTexts messages={messages} />
      <MessageOffers messages={messages} />
      <HStack wrap>
        <FlexItem minWidth={unit.length > SHORT_UNIT ? 220 : 104}>
          <TextField
            ref={unitField}
            testID="material-unit"
            autoCapitalize="none"
            maxLength={INPUT_LIMITS.unit}
            label={t('field.unit')}
            value={unit}
            onChangeText={(text) => change({ unit: text })}
          />
        </FlexItem>
        <FlexItem minWidth={144}>
          <UnitChips lineId={id} />
        </FlexItem>
      </HStack>
    </RowContainer>
  );
}
