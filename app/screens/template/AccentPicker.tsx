import { useState } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import { PDF_ACCENTS, RADIUS, SPACE } from '@/constants/tokens';
import { colorSchema } from '@/domain/schemas';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

const ACCENT_NAMES = Object.keys(PDF_ACCENTS) as (keyof typeof PDF_ACCENTS)[];
const SWATCH_SIZE = 38;

const useStyles = makeStyles((palette) => ({
  picker: { gap: SPACE.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    // Black would vanish on a dark card.
    borderWidth: 1,
    borderColor: palette.outline,
  },
  picked: { boxShadow: `0 0 0 2px ${palette.card}, 0 0 0 4px ${palette.text}` },
}));

export function AccentPicker({ color, onPick }: { color: string; onPick: (color: string) => void }) {
  const t = useTranslate();
  const styles = useStyles();
  const [unreadable, setUnreadable] = useState<string>();
  function pick(text: string) {
    const typed = colorSchema.safeParse(text.trim().replace(/^#?/, '#')).data;
    setUnreadable(typed ? undefined : text);
    if (typed) onPick(typed);
  }
  return (
    <View style={styles.picker}>
      <AppText variant="tag" tone="secondary">
        {t('template.accent')}
      </AppText>
      <View role="radiogroup" aria-label={t('template.accent')} style={styles.swatches}>
        {ACCENT_NAMES.map((name) => {
          const backgroundColor = PDF_ACCENTS[name];
          const picked = backgroundColor === color.toUpperCase();
          return (
            <AppPressable
              key={name}
              testID={`accent-${name}`}
              role="radio"
              aria-checked={picked}
              aria-label={t(`color.${name}`)}
              onPress={() => pick(backgroundColor)}
            >
              <View style={[styles.swatch, picked && styles.picked, { backgroundColor }]}>
                {picked && <Icon name="checkmark" color="paper" size={22} />}
              </View>
            </AppPressable>
          );
        })}
      </View>
      <TextField
        testID="template-accent"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('template.customColor')}
        value={unreadable ?? color}
        error={unreadable !== undefined && t('template.badColor')}
        onChangeText={pick}
      />
    </View>
  );
}
