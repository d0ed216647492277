import { getErrorCode, type Resource } from '@casita/client';
import { Button, EmptyState, SkeletonList } from '@casita/ui';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/locale-context';

/** The loading or error state of a resource that has no data. */
export function ResourcePlaceholder({ resource }: { resource: Resource<unknown> }): ReactNode {
  const { getText, getErrorText } = useLocale();
  if (!resource.error) return <SkeletonList accessibilityLabel={getText('common.loading')} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={getText('common.loadFailed')}
      message={getErrorText(getErrorCode(resource.error))}
    >
      <Button
        label={getText('common.tryAgain')}
        variant="outlined"
        isCompact
        onPress={resource.refetch}
      />
    </EmptyState>
  );
}
