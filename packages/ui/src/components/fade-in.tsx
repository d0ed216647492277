import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useReducedMotion } from '../accessibility';
import { MotionView } from './motion-view';

export function FadeIn({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const prefersReducedMotion = useReducedMotion();
  return (
    <MotionView
      from={prefersReducedMotion ? undefined : { opacity: 0, translateY: 8 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: 'timing', duration: 200 }}
      style={style}
    >
      {children}
    </MotionView>
  );
}
