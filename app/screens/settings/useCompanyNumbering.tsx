import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Card, Notice } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { formatQuantity } from '@/domain/formats';
import { reportNumber } from '@/domain/numbering';
import { isSuspectSkip, readNumbering, type Numbering } from '@/domain/numberingInput';
import type { Company } from '@/domain/schemas';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import { afterPress } from '@/platform/afterPress';
import { ask } from '@/stores/feedback';
import { nextNumberOf, setNextNumber } from '@/stores/numbering';
import { describeError } from '@/stores/runAction';

const asTyped = ({ numberPrefix, number }: Numbering) => ({ numberPrefix, number: String(number) });

/** The company form's card for the prefix and the next report number, with its part in Save. */
export function useCompanyNumbering(company: Company) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const [current] = useState(() => ({
    numberPrefix: company.numberPrefix ?? '',
    number: nextNumberOf(company.id),
  }));
  const [typed, setTyped] = useState(asTyped(current));
  // On its way to 1543, a number passes through 1, 15 and 154, which may all be used.
  const [typing, setTyping] = useState(false);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const prefixField = useRef<TextInput>(null);
  const numberField = useRef<TextInput>(null);
  const { numbering, problem } = readNumbering(typed, current);

  const fieldProps = (field: keyof Numbering) => ({
    value: typed[field],
    error: !typing && problem?.field === field && describeError(problem.error, 'failure.save', t),
    onChangeText(text: string) {
      setTyping(true);
      setTyped({ ...typed, [field]: text });
    },
    onBlur() {
      afterPress(() => setTyping(false));
      if (numbering) setTyped(asTyped(numbering));
    },
  });

  async function canSave(): Promise<boolean> {
    setTyping(false);
    if (problem) {
      (problem.field === 'number' ? numberField : prefixField).current?.focus();
      // The card is the form's last, and its error would otherwise lie behind Save.
      requestAnimationFrame(() => scroller.current?.scrollToEnd());
      return false;
    }
    if (!isSuspectSkip(numbering.number, current.number)) return true;
    return ask({
      title: t('numbering.leapTitle', {
        skipped: formatQuantity(numbering.number - current.number, language),
      }),
      subject: t('report.number', { number: reportNumber(numbering) }),
      message: t('numbering.leapMessage'),
      confirm: t('common.save'),
    });
  }

  async function saveNumber(): Promise<void> {
    if (numbering && numbering.number !== current.number) await setNextNumber(company.id, numbering.number);
  }

  const card = (
    <Card icon="pricetag-outline" title={t('numbering.title')}>
      <TextField
        {...fieldProps('numberPrefix')}
        ref={prefixField}
        testID="company-prefix"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('common.optional', { label: t('numbering.prefix') })}
        onNext={() => numberField.current?.focus()}
      />
      <TextField
        {...fieldProps('number')}
        selectTextOnFocus
        ref={numberField}
        testID="company-next-number"
        inputMode="numeric"
        label={t('numbering.next')}
      />
      {numbering && (
        <AppText testID="next-number-preview" variant="detail" tone="secondary">
          {t('numbering.preview', { number: reportNumber(numbering) })}
        </AppText>
      )}
      {numbering && numbering.number > current.number && <Notice text={t('numbering.leapMessage')} />}
    </Card>
  );
  return {
    card,
    scroller,
    changed: typed.numberPrefix !== current.numberPrefix || typed.number !== String(current.number),
    numberPrefix: numbering?.numberPrefix || undefined,
    canSave,
    saveNumber,
  };
}
