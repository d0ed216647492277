import { useUnit } from '@casita/client';
import type { ReactNode } from 'react';
import { ScreenHeader } from './screen-header';

/** A header whose overline is the unit's label. */
export function UnitHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return <ScreenHeader overline={useUnit().data?.label} title={title} subtitle={subtitle} />;
}
