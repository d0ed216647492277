import type { Resource } from '@casita/client';
import { EmptyState } from '@casita/ui';
import type { ReactNode } from 'react';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Screen } from '../components/screen';
import { useLocale } from '../i18n/locale-context';

/** Stands in for a device screen while the device loads, and after it is removed from the unit. */
export function MissingDeviceScreen({ resource }: { resource: Resource<unknown> }): ReactNode {
  const { getText } = useLocale();
  return (
    <Screen kind="detail">
      {resource.data === undefined ? (
        <ResourcePlaceholder resource={resource} />
      ) : (
        <EmptyState icon="help-circle-outline" title={getText('device.removed')} />
      )}
    </Screen>
  );
}
