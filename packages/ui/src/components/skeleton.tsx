import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useReducedMotion } from '../accessibility';
import { usePalette } from '../theme';
import { radius, spacing } from '../tokens';
import { Card } from './card';
import { Column, Row } from './layout';
import { MotionView } from './motion-view';

const TITLE_WIDTHS = ['55%', '70%', '45%'] as const;

function Placeholder({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { border } = usePalette();
  return <View style={{ width, height, borderRadius: radius.full, backgroundColor: border }} />;
}

export function SkeletonList({ accessibilityLabel }: { accessibilityLabel: string }): ReactNode {
  const prefersReducedMotion = useReducedMotion();
  return (
    <MotionView
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      from={{ opacity: 0.5 }}
      animate={{ opacity: 1 }}
      transition={{ type: 'timing', duration: 800, loop: !prefersReducedMotion }}
      style={{ gap: spacing.md }}
    >
      {TITLE_WIDTHS.map((width) => (
        <Card key={width}>
          <Row>
            <Placeholder width={42} height={42} />
            <Column gap="sm" isFlexible>
              <Placeholder width={width} height={14} />
              <Placeholder width="30%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </MotionView>
  );
}
