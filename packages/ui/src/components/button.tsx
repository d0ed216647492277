import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../theme';
import { fixedColors, maxFontScale, type Palette, radius, spacing } from '../tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The `inverse` variants are for the emergency banner. */
export type ButtonVariant =
  'filled' | 'outlined' | 'tonal' | 'plain' | 'destructive' | 'inverse' | 'inverseOutlined';

interface ButtonColors {
  color: string;
  backgroundColor?: string;
  borderColor?: string;
}

export function getButtonColors(palette: Palette, variant: ButtonVariant): ButtonColors {
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    filled: { color: palette.onAccent, backgroundColor: palette.tones.accent.text },
    outlined: {
      color: palette.text,
      backgroundColor: palette.surface,
      borderColor: palette.controlBorder,
    },
    tonal: { color: palette.text, backgroundColor: palette.tones.neutral.surface },
    plain: { color: palette.tones.accent.text },
    destructive: {
      color: palette.tones.danger.text,
      backgroundColor: palette.tones.danger.surface,
    },
    inverse: { color: fixedColors.emergency, backgroundColor: fixedColors.white },
    inverseOutlined: { color: fixedColors.white, borderColor: fixedColors.white },
  };
  return colorsByVariant[variant];
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const {
    color,
    backgroundColor,
    borderColor = 'transparent',
  } = getButtonColors(usePalette(), variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, !isCompact && styles.large, { backgroundColor, borderColor }]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'subheading'}
        maxFontSizeMultiplier={maxFontScale.control}
        isCentered
        style={{ color, flexShrink: 1 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  large: { minHeight: 52 },
});
