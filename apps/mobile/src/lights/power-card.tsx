import type { PowerDevice } from '@casita/contracts';
import { Card, ListRow, MIN_TOUCH_SIZE, Row, Text, Toggle, usePalette } from '@casita/ui';
import Slider from '@react-native-community/slider';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DeviceStatusBadge } from '../devices/device-status-badge';
import { useLocale } from '../i18n/locale-context';
import { usePowerControl } from './use-power-control';

interface LevelSliderProps {
  deviceName: string;
  levelPct: number;
  isDisabled: boolean | undefined;
  onRelease(levelPct: number): void;
}

function LevelSlider({ deviceName, levelPct, isDisabled, onRelease }: LevelSliderProps): ReactNode {
  const { getText, formatPercent } = useLocale();
  const { brand, outline, border } = usePalette();
  // Null unless a finger is on the slider.
  const [draggedPct, setDraggedPct] = useState<number | null>(null);
  return (
    <Row gap="sm">
      <Slider
        accessibilityLabel={getText('lights.brightness', { name: deviceName })}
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
      <Text variant="small" tone="muted" style={styles.level}>
        {formatPercent(Math.round(draggedPct ?? levelPct))}
      </Text>
    </Row>
  );
}

export const PowerCard = memo(function PowerCard({ device }: { device: PowerDevice }): ReactNode {
  const { icon, tone, summary, levelPct, toggleProps, requestLevel } = usePowerControl(device);
  return (
    <Card>
      <ListRow
        icon={icon}
        tone={tone}
        title={device.name}
        subtitle={summary}
        badge={<DeviceStatusBadge device={device} />}
      >
        <Toggle {...toggleProps} />
      </ListRow>
      {device.type === 'dimmer' && (
        <LevelSlider
          deviceName={device.name}
          levelPct={levelPct ?? 0}
          isDisabled={toggleProps.isDisabled}
          onRelease={requestLevel}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  level: { minWidth: MIN_TOUCH_SIZE, textAlign: 'right' },
});
