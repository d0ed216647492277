import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme';
import { maxFontScale, radius, spacing, type Tone } from '../tokens';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { surface } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: surface }]}>
      <Text variant="badge" tone={tone} maxFontSizeMultiplier={maxFontScale.control}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.full },
});
