import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { type Spacing, spacing } from '../tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return (
    <View style={[gap && { gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...props} />
  );
}

export function Row({ gap = 'md', style, ...props }: LayoutProps): ReactNode {
  return (
    <Column gap={gap} style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...props} />
  );
}
