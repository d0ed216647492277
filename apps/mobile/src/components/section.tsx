import { Column, Text } from '@casita/ui';
import type { PropsWithChildren, ReactNode } from 'react';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      <Column gap="md">{children}</Column>
    </Column>
  );
}
