import { usePalette } from '@casita/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const DIAL_SIZE = 224;
const STROKE_WIDTH = 14;
const ARC_RADIUS = (DIAL_SIZE - STROKE_WIDTH) / 2;
// Degrees, clockwise from 3 o'clock. The arc is open at the bottom.
const START_ANGLE = 135;
const SWEEP_ANGLE = 270;

function getArcPoint(angle: number): string {
  const radians = (angle * Math.PI) / 180;
  return `${DIAL_SIZE / 2 + ARC_RADIUS * Math.cos(radians)} ${DIAL_SIZE / 2 + ARC_RADIUS * Math.sin(radians)}`;
}

function Arc({ fraction, color }: { fraction: number; color: string }): ReactNode {
  const sweep = Math.max(1, SWEEP_ANGLE * fraction);
  const largeArcFlag = sweep > 180 ? 1 : 0;
  const path = `M ${getArcPoint(START_ANGLE)} A ${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${getArcPoint(START_ANGLE + sweep)}`;
  return (
    <Path d={path} stroke={color} strokeWidth={STROKE_WIDTH} strokeLinecap="round" fill="none" />
  );
}

interface TargetDialProps extends PropsWithChildren {
  fraction: number | null;
  color: string;
  accessibilityLabel: string;
}

export function TargetDial({
  fraction,
  color,
  accessibilityLabel,
  children,
}: TargetDialProps): ReactNode {
  const trackColor = usePalette().tones.neutral.surface;
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.dial}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
        <Arc fraction={1} color={trackColor} />
        {fraction !== null && <Arc fraction={fraction} color={color} />}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin removes the empty space below the open end of the arc.
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    marginBottom: -24,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
