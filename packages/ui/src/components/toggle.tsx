import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../haptics';
import { usePalette } from '../theme';
import { fixedColors, radius } from '../tokens';
import { MotionView } from './motion-view';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

export interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** Unlike the native switch, it moves only when `isOn` changes, never on the touch itself. */
export function Toggle({ accessibilityLabel, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  const { brand, outline } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    >
      <View style={[styles.track, { backgroundColor: isOn ? brand : outline }]}>
        <MotionView
          animate={{ translateX: isOn ? THUMB_TRAVEL : 0 }}
          transition={{ type: 'timing', duration: 150 }}
          style={styles.thumb}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radius.full },
  thumb: { width: 26, height: 26, borderRadius: radius.full, backgroundColor: fixedColors.white },
});
