import type { PagedList, Resource } from '@casita/client';
import { Column, spacing, usePalette } from '@casita/ui';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ResourcePlaceholder } from './resource-placeholder';
import { getContentPadding, ScreenFrame } from './screen';

import { useRefreshControl } from './use-refresh-control';

interface ListScreenProps<Item> {
  kind: 'tab' | 'detail';
  list: Resource<Item[]> & Partial<PagedList<Item>>;
  header: ReactNode;
  emptyState: ReactElement;
  renderItem(item: Item): ReactNode;
}

export function ListScreen<Item extends { id: string }>({
  kind,
  list,
  header,
  emptyState,
  renderItem,
}: ListScreenProps<Item>): ReactNode {
  const { brand } = usePalette();
  const refreshControl = useRefreshControl(list.refetch);
  return (
    <ScreenFrame kind={kind}>
      <FlashList
        data={list.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: spacing.md }}>{renderItem(item)}</View>
        )}
        contentContainerStyle={getContentPadding(kind)}
        // Otherwise a new first item would scroll the header out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReached={list.loadMore}
        ListHeaderComponent={
          <Column gap="lg" style={{ paddingBottom: spacing.md }}>
            {header}
          </Column>
        }
        ListEmptyComponent={list.data ? emptyState : <ResourcePlaceholder resource={list} />}
        ListFooterComponent={list.isLoadingMore ? <ActivityIndicator color={brand} /> : null}
      />
    </ScreenFrame>
  );
}
