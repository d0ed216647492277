import type { PropsWithChildren, ReactNode } from 'react';
import type { Tone } from '../tokens';
import { Card } from './card';
import { Icon, IconCircle, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Shown beside the title, or below it when the two do not fit on one line. */
  badge?: ReactNode;
}

/** `children` are shown at the trailing edge. */
export function ListRow({
  icon,
  tone = 'neutral',
  title,
  subtitle,
  badge,
  children,
}: ListRowProps): ReactNode {
  return (
    <Row>
      <IconCircle name={icon} tone={tone} />
      <Column isFlexible>
        <Row gap="xs" style={{ minHeight: 24, flexWrap: 'wrap', justifyContent: 'space-between' }}>
          <Text variant="label" style={{ flexShrink: 1 }}>
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

/** A card that opens another screen. */
export function LinkCard({ onPress, ...rowProps }: ListRowProps & { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <ListRow {...rowProps}>
          <Icon name="chevron-forward" size={18} />
        </ListRow>
      </Card>
    </Touchable>
  );
}
