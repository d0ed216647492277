import type { PropsWithChildren, ReactNode } from 'react';
import { usePalette } from '../theme';
import { radius, spacing, type Tone } from '../tokens';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
}

/** `children` are the banner's actions. */
export function Banner({ tone, icon, title, message, children }: BannerProps): ReactNode {
  const colors = usePalette().tones[tone];
  return (
    <Column
      gap="md"
      style={{ padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.surface }}
    >
      <Row accessible role="alert" aria-live="polite" style={{ alignItems: 'flex-start' }}>
        <Icon name={icon} color={colors.text} />
        <Column isFlexible>
          {title !== undefined && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}
