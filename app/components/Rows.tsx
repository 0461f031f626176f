import { haptics } from '@/platform/haptics';

import { AppText } from './AppText';
import { Fill, HStack } from './Stack';
import { Icon, IconCircle, type IconName } from './Icon';
import { AppPressable, type AppPressableProps } from './AppPressable';

export function LinkRow({
  icon,
  title,
  detail,
  ...pressable
}: AppPressableProps & { icon: IconName; title: string; detail?: string }) {
  return (
    <AppPressable {...pressable}>
      <HStack style={{ gap: 12 }}>
        <IconCircle name={icon} />
        <Fill>
          <AppText variant="strong">{title}</AppText>
          {!!detail && (
            <AppText variant="detail" tone="secondary">
              {detail}
            </AppText>
          )}
        </Fill>
        <Icon name="chevron-forward" color="secondary" size={20} />
      </HStack>
    </AppPressable>
  );
}

export function CheckRow({
  label,
  checked,
  hideLabel,
  onPress,
  ...pressable
}: AppPressableProps & { label: string; checked: boolean; hideLabel?: boolean }) {
  return (
    <AppPressable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      {...pressable}
      onPress={() => {
        haptics.tick();
        return onPress();
      }}
    >
      <HStack style={{ gap: 12 }}>
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          color={checked ? 'success' : 'secondary'}
          size={34}
        />
        {!hideLabel && <AppText variant={checked ? 'strong' : 'body'}>{label}</AppText>}
      </HStack>
    </AppPressable>
  );
}
