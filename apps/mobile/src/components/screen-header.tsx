import { Column, Row, Text } from '@casita/ui';
import type { PropsWithChildren, ReactNode } from 'react';

const MAX_DISPLAY_TITLE_LENGTH = 28;

interface ScreenHeaderProps extends PropsWithChildren {
  overline: string | undefined;
  title: string;
  subtitle?: string;
}

/** `children` are shown beside the overline, which leaves the full width to a long title. */
export function ScreenHeader({
  overline,
  title,
  subtitle,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <Column>
      <Row>
        <Text variant="overline" tone="accent" style={{ flex: 1 }}>
          {overline}
        </Text>
        {children}
      </Row>
      <Text
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'heading' : 'display'}
        role="heading"
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
