import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme';
import { radius, type Tone } from '../tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text next to it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Ionicons name={name} size={size} color={color ?? palette.text} />
    </View>
  );
}

interface IconCircleProps {
  name: IconName;
  tone: Tone;
  size?: number;
}

export function IconCircle({ name, tone, size = 42 }: IconCircleProps): ReactNode {
  const colors = usePalette().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        backgroundColor: colors.surface,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={colors.text} />
    </View>
  );
}
