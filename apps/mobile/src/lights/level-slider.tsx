import { MIN_TOUCH_SIZE, Row, Text, usePalette } from '@casita/ui';
import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n/locale-context';

const ACCESSIBILITY_STEP_PCT = 10;

interface LevelSliderProps {
  deviceName: string;
  levelPct: number;
  isDisabled: boolean | undefined;
  onRelease(levelPct: number): void;
}

export function LevelSlider({
  deviceName,
  levelPct,
  isDisabled,
  onRelease,
}: LevelSliderProps): ReactNode {
  const { getText, formatPercent } = useLocale();
  const { brand, outline, border } = usePalette();
  // Null unless a finger is on the slider.
  const [draggedPct, setDraggedPct] = useState<number | null>(null);

  // The native slider emits no release for a screen reader's gesture, so the row handles it.
  function adjustLevel({ nativeEvent }: AccessibilityActionEvent): void {
    const stepPct =
      nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_PCT : -ACCESSIBILITY_STEP_PCT;
    if (!isDisabled) onRelease(Math.min(100, Math.max(0, levelPct + stepPct)));
  }

  return (
    <Row
      gap="sm"
      accessible
      accessibilityRole="adjustable"
      aria-label={getText('lights.brightness', { name: deviceName })}
      aria-valuetext={formatPercent(levelPct)}
      aria-disabled={isDisabled}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjustLevel}
    >
      <View aria-hidden style={styles.track}>
        <Slider
          minimumValue={0}
          maximumValue={100}
          step={1}
          value={levelPct}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={isDisabled ? outline : brand}
          maximumTrackTintColor={border}
          thumbTintColor={isDisabled ? outline : brand}
          onSlidingStart={setDraggedPct}
          onValueChange={(value) => setDraggedPct((previous) => (previous === null ? null : value))}
          onSlidingComplete={(value) => {
            setDraggedPct(null);
            onRelease(Math.round(value));
          }}
          style={styles.slider}
        />
      </View>
      <Text variant="small" tone="muted" style={styles.level}>
        {formatPercent(Math.round(draggedPct ?? levelPct))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  level: { minWidth: MIN_TOUCH_SIZE, textAlign: 'right' },
});
