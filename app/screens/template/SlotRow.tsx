import { memo, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '@/components/ActionButton';
import { AppPressable } from '@/components/AppPressable';
import { Chip } from '@/components/Chips';
import { Icon } from '@/components/Icon';
import { Fill, FlexItem, HStack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { TYPOGRAPHY } from '@/components/typography';
import { SPACE } from '@/constants/tokens';
import { isBlank } from '@/domain/formats';
import type { Slot } from '@/domain/schemas';
import { slotLabel } from '@/domain/setup';
import { renamedSlot, withSlot } from '@/domain/templateEdits';
import { makeStyles } from '@/hooks/usePalette';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { afterPress } from '@/platform/afterPress';

import { MoveButton, ShowSwitch, useRowStyles } from './RowControls';
import type { GripPan } from './useGripPan';
import type { EditTemplate } from './useTemplateSettings';

// Without it, a browser takes a touch on the grip for scrolling.
const GRIP = Platform.select({ web: { touchAction: 'none' } as ViewStyle });

const useStyles = makeStyles((palette) => ({
  name: {
    ...TYPOGRAPHY.detail.style,
    paddingLeft: SPACE.xs,
    paddingRight: 2,
    paddingTop: 14,
    paddingBottom: 14,
  },
  rule: { height: 1, marginLeft: SPACE.md, backgroundColor: palette.hairline },
  switchedOff: { color: palette.secondary },
  more: { paddingLeft: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.gutter },
}));

export interface SlotActions {
  edit: EditTemplate;
  onOpen: (id: string | undefined) => void;
  onChangeSection: (slot: Slot) => void;
}

interface SlotNameProps {
  name: string;
  enabled: boolean;
  onFocus: () => void;
  onRename: (text: string) => void;
}

/** Shows the text as typed until it is left, whatever is stored for it. Left empty, it keeps the name that it had. */
function SlotName({ name, enabled, onFocus, onRename }: SlotNameProps) {
  const t = useTranslate();
  const styles = useStyles();
  const [typing, setTyping] = useState<{ text: string; before: string }>();
  const before = typing?.before ?? name;
  function rename(text: string) {
    setTyping({ text, before });
    onRename(isBlank(text) ? before : text);
  }
  return (
    <TextField
      bare
      hideLabel
      wrapping
      blurOnSubmit
      scrollEnabled={false}
      enterKeyHint="done"
      testID="slot-label"
      label={t('field.description')}
      placeholder={before}
      value={typing?.text ?? name}
      style={[styles.name, !enabled && styles.switchedOff]}
      onFocus={onFocus}
      onChangeText={rename}
      onBlur={() => afterPress(() => setTyping(undefined))}
    />
  );
}

interface SlotRowProps extends SlotActions {
  slot: Slot;
  index: number;
  last: boolean;
  /** Beyond the free tier's checkboxes. */
  locked: boolean;
  /** An open row shows its rarer actions. */
  open: boolean;
  grip: GripPan;
  onReorder: (from: number, to: number) => void;
}

export const SlotRow = memo(function SlotRow(props: SlotRowProps) {
  const { slot, index, last, locked, open, grip, edit, onOpen, onReorder, onChangeSection } = props;
  const t = useTranslate();
  const styles = useStyles();
  const row = useRowStyles();
  const drag = useReorderableDrag();
  const name = slotLabel(slot, useAppLanguage());
  const defaultName = slot.renamedFrom && t(`task.${slot.renamedFrom}`);
  // A new field after each reset, since the old one may still hold the focus and what was typed.
  const [resets, setResets] = useState(0);
  const change = (changed: (old: Slot) => Slot) => edit((old) => withSlot(old, slot.id, changed));
  const rename = (text: string) => change((old) => renamedSlot(old, text));
  function reset(text: string) {
    rename(text);
    setResets(resets + 1);
  }
  return (
    <View testID="slot-row">
      <View style={styles.rule} />
      <View style={row.line}>
        <FlexItem minWidth={162} style={row.group}>
          <AppPressable
            testID="slot-grip"
            aria-label={t('common.drag', { name })}
            aria-expanded={open}
            style={[row.icon, GRIP]}
            onPressIn={() => grip.isHeld() && drag()}
            onPress={() => !grip.hasMoved() && onOpen(open ? undefined : slot.id)}
          >
            <Icon name="reorder-two" color="secondary" />
          </AppPressable>
          <Fill>
            <SlotName
              key={resets}
              name={name}
              enabled={slot.enabled}
              onFocus={() => onOpen(slot.id)}
              onRename={rename}
            />
          </Fill>
        </FlexItem>
        <View style={row.group}>
          <MoveButton
            direction="down"
            name={name}
            disabled={last}
            onPress={() => onReorder(index, index + 1)}
          />
          <ShowSwitch
            testID="slot-enabled"
            name={name}
            on={slot.enabled}
            locked={locked}
            onPress={() => change((old) => ({ ...old, enabled: !old.enabled }))}
          />
        </View>
      </View>
      {open && (
        <HStack wrap style={styles.more}>
          {index > 0 && (
            <IconButton
              testID="move-up"
              icon="arrow-up"
              label={t('common.moveUp', { name })}
              onPress={() => onReorder(index, index - 1)}
            />
          )}
          <Chip
            testID="slot-section"
            icon="swap-vertical"
            label={t('template.changeSection')}
            lock={{ limit: 'ownLayout' }}
            onPress={() => onChangeSection(slot)}
          />
          {!!defaultName && (
            <Chip
              testID="slot-reset"
              icon="arrow-undo"
              label={t('template.reset', { name: defaultName })}
              onPress={() => reset(defaultName)}
            />
          )}
        </HStack>
      )}
    </View>
  );
});
