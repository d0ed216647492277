import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function FadeIn({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const prefersReducedMotion = useReducedMotion();
  return (
    <MotiView
      from={prefersReducedMotion ? undefined : { opacity: 0, translateY: 8 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: 'timing', duration: 200 }}
      style={style}
    >
      {children}
    </MotiView>
  );
}
