import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../theme';
import { fixedColors, radius, spacing } from '../tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { surface, border } = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: surface, borderColor: border }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: `0 2px 8px ${fixedColors.shadow}`,
  },
});
