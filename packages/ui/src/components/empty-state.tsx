import type { PropsWithChildren, ReactNode } from 'react';
import { spacing } from '../tokens';
import { Card } from './card';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card
      style={{
        alignItems: 'center',
        paddingVertical: spacing.section,
        paddingHorizontal: spacing.xl,
      }}
    >
      <IconCircle name={icon} tone="accent" size={64} />
      <Text variant="subheading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" tone="muted" isCentered>
          {message}
        </Text>
      )}
      {children}
    </Card>
  );
}
