import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../accessibility';
import { MIN_TOUCH_SIZE } from '../tokens';
import { MotionView } from './motion-view';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode;
  /** Styles the content, which scales when pressed. */
  style?: StyleProp<ViewStyle>;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44 pt target with press feedback and a disabled look. */
export function Touchable({
  children,
  style,
  containerStyle,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const prefersReducedMotion = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={containerStyle}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    >
      <MotionView
        animate={{ scale: isPressed && !prefersReducedMotion ? 0.97 : 1 }}
        transition={{ type: 'spring', damping: 22, stiffness: 380, mass: 0.6 }}
        style={[
          { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
          style,
          isPressed && { opacity: 0.8 },
          props.disabled && { opacity: 0.45 },
        ]}
      >
        {children}
      </MotionView>
    </Pressable>
  );
}
