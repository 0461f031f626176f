import { Keyboard, StyleSheet, View, type TextInputProps } from 'react-native';

import { Fill, HStack } from '@/components/Stack';
import { SuggestionChips } from '@/components/SuggestionChips';
import { TextField } from '@/components/TextField';
import type { Report } from '@/domain/schemas';
import { filterByQuery, signersFor } from '@/domain/suggestions';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTranslate } from '@/hooks/useTranslate';

const styles = StyleSheet.create({ suggestions: { maxWidth: '55%' } });

interface SignerNameProps extends Pick<TextInputProps, 'onFocus' | 'onBlur'> {
  report: Report;
  name: string;
  isMissing: boolean;
  disabled: boolean;
  onChange: (name: string) => void;
}

/** Earlier signers stand beside the field, so that the pad keeps its place as they come and go. */
export function SignerName({ report, name, isMissing, disabled, onChange, ...focus }: SignerNameProps) {
  const t = useTranslate();
  const signers = signersFor(useSuggestions(report.id), report.clientName, report.siteAddress);
  const offered = disabled ? [] : filterByQuery(signers, name);
  function pick(signer: { name: string }) {
    Keyboard.dismiss();
    onChange(signer.name);
  }
  return (
    <HStack>
      <Fill>
        <TextField
          {...focus}
          testID="signer-name"
          autoCapitalize="words"
          autoCorrect={false}
          // The phone would offer its owner's name.
          autoComplete="off"
          enterKeyHint="done"
          label={t('field.name')}
          aria-label={t('sign.name')}
          value={name}
          editable={!disabled}
          error={isMissing}
          onChangeText={onChange}
        />
      </Fill>
      {offered.length > 0 && (
        <View style={styles.suggestions}>
          <SuggestionChips kind="signer" testID="signer-suggestion" items={offered} onPick={pick} />
        </View>
      )}
    </HStack>
  );
}
