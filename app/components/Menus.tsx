import { useState } from 'react';
import { View } from 'react-native';

import { SPACE, TARGET } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import { IconButton } from './ActionButton';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { FieldButton, type FieldState } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { BottomSheet } from './Overlays';
import { ProBadge, type Lock } from './ProBadge';
import { Fill } from './Stack';

const useStyles = makeStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    minHeight: TARGET.main,
    paddingVertical: 6,
  },
}));

interface SheetEntry {
  label: string;
  detail?: string;
  icon?: IconName;
  lock?: Lock;
  testID?: string;
}
type MenuItem = SheetEntry & { destructive?: boolean; onPress: () => unknown };
export type SelectOption<Value> = SheetEntry & { value: Value };

type SheetRowProps = MenuItem & AppPressableProps & { divided: boolean };

function SheetRow({ label, detail, icon, lock, destructive, divided, ...pressable }: SheetRowProps) {
  const styles = useStyles();
  const { hairline } = useCardStyles();
  const checked = pressable['aria-checked'];
  return (
    <AppPressable {...pressable} style={[styles.row, divided && hairline]}>
      {icon && <Icon name={icon} color={destructive ? 'error' : 'primary'} />}
      <Fill>
        <AppText variant={checked ? 'strong' : 'body'} tone={destructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="small" tone="secondary">
            {detail}
          </AppText>
        )}
      </Fill>
      {lock && <ProBadge {...lock} />}
      {checked && <Icon name="checkmark" />}
    </AppPressable>
  );
}

interface MenuProps {
  title: string;
  /** Items that do not apply may be given as `false`. */
  items: (MenuItem | false | undefined)[];
}

/** A sheet of actions. It closes before the chosen one runs. */
export function MenuSheet({ title, items, onClose }: MenuProps & { onClose: () => void }) {
  return (
    <BottomSheet cancellable title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => !!item)
          .map((item, index) => (
            <SheetRow
              key={index}
              divided={index > 0}
              {...item}
              onPress={() => {
                onClose();
                return item.onPress();
              }}
            />
          ))}
      </View>
    </BottomSheet>
  );
}

/** The round button in a header that holds a screen's rare actions. */
export function HeaderMenu({ testID, ...menu }: MenuProps & { testID?: string }) {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        testID={testID}
        icon="ellipsis-horizontal"
        label={t('common.menu')}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

interface ChoiceProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onPick: (value: Value) => unknown;
}

/** Rows of which one is ticked. */
export function OptionList<Value>({ label, options, value, onPick }: ChoiceProps<Value> & { label: string }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value: offered, ...entry }, index) => (
        <SheetRow
          key={String(offered)}
          role="radio"
          aria-checked={offered === value}
          divided={index > 0}
          {...entry}
          onPress={() => onPick(offered)}
        />
      ))}
    </View>
  );
}

type OptionSheetProps<Value> = ChoiceProps<Value> & { title: string; onClose: () => void };

/** A sheet that picks one value, and closes with the choice. */
export function OptionSheet<Value>({ title, onPick, onClose, ...choice }: OptionSheetProps<Value>) {
  function pick(value: Value) {
    onClose();
    return onPick(value);
  }
  return (
    <BottomSheet cancellable title={title} onClose={onClose}>
      <OptionList {...choice} label={title} onPick={pick} />
    </BottomSheet>
  );
}

type SelectFieldProps<Value> = ChoiceProps<Value> & {
  label: string;
  error?: FieldState['error'];
  testID?: string;
};

export function SelectField<Value>({ label, error, testID, ...choice }: SelectFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  const shown = choice.options.find(({ value }) => value === choice.value)?.label ?? '–';
  return (
    <>
      <FieldButton testID={testID} label={label} value={shown} error={error} onPress={() => setOpen(true)} />
      {open && <OptionSheet {...choice} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}
