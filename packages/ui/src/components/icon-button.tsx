import type { ReactNode } from 'react';
import { usePalette } from '../theme';
import { MIN_TOUCH_SIZE, radius } from '../tokens';
import { type ButtonVariant, getButtonColors } from './button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'tonal',
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: IconButtonProps): ReactNode {
  const {
    color,
    backgroundColor,
    borderColor = 'transparent',
  } = getButtonColors(usePalette(), variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        borderRadius: radius.full,
        borderWidth: 1,
        backgroundColor,
        borderColor,
      }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}
