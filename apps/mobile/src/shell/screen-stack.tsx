import { usePalette } from '@casita/ui';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function ScreenStack(): ReactNode {
  const { background } = usePalette();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }} />
  );
}
