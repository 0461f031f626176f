import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { RADIUS, SPACE } from '@/constants/tokens';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { Fill } from './Stack';
import { useInputStyles } from './TextField';
import { TYPOGRAPHY } from './typography';

const useStyles = makeStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    backgroundColor: palette.track,
    borderRadius: RADIUS.control,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${palette.primary}` },
  input: { paddingLeft: SPACE.sm, paddingRight: 0 },
  button: { alignItems: 'center', borderRadius: RADIUS.control },
  filtering: { backgroundColor: palette.primary },
}));

interface SearchFieldProps {
  /** For screen readers. */
  label: string;
  placeholder: string;
  value: string;
  testID?: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  filter?: { active: boolean; testID?: string; onPress: () => unknown };
}

export function SearchField({ label, filter, onFocus, ...input }: SearchFieldProps) {
  const t = useTranslate();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View collapsable={false} style={[styles.box, focused && styles.focused]}>
      <Icon name="search" color="secondary" size={20} />
      <Fill>
        <TextInput
          role="searchbox"
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={INPUT_LIMITS.name}
          maxFontSizeMultiplier={TYPOGRAPHY.body.maxFontSizeMultiplier}
          placeholderTextColor={usePalette().secondary}
          {...input}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => setFocused(false)}
          style={[useInputStyles().input, styles.input]}
        />
      </Fill>
      {input.value !== '' && (
        <AppPressable
          testID="search-clear"
          aria-label={t('common.clearSearch')}
          style={styles.button}
          onPress={() => input.onChangeText('')}
        >
          <Icon name="close-circle" color="secondary" size={20} />
        </AppPressable>
      )}
      {filter && (
        <AppPressable
          testID={filter.testID}
          aria-label={t(filter.active ? 'common.filterActive' : 'common.filter')}
          style={[styles.button, filter.active && styles.filtering]}
          onPress={filter.onPress}
        >
          <Icon name="options-outline" color={filter.active ? 'onFilled' : 'primary'} />
        </AppPressable>
      )}
    </View>
  );
}
