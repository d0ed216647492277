import type { MotiProps } from 'moti';
import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type MotionViewProps = ViewProps & Pick<MotiProps<ViewStyle>, 'from' | 'animate' | 'transition'>;

/** Moti's `MotiView` without its main entry, which loads framer-motion and a deprecated API. */
export function MotionView({
  from,
  animate,
  transition,
  style,
  ...props
}: MotionViewProps): ReactNode {
  const motion = useMotify({ from, animate, transition });
  return <Animated.View style={[style, motion.style]} {...props} />;
}
