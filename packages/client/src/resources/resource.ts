import { DEFAULT_PAGE_SIZE } from '@casita/contracts';
import { type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { useClient } from '../client-provider';
import type { HttpClient } from '../http-client';

/** Loading while both `data` and `error` are absent. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

export interface PagedList<Item> extends Resource<Item[]> {
  isLoadingMore: boolean;
  loadMore(): void;
}

/** With `select`, the component renders again only when the selected value changes. */
export function useResource<Data, Selected = Data>(
  queryKey: QueryKey,
  fetchData: (http: HttpClient) => Promise<Data>,
  select?: (data: Data) => Selected,
): Resource<Selected> {
  const { http } = useClient();
  return useQuery({ queryKey, queryFn: () => fetchData(http), select });
}

/** Pages through a newest-first list with `?before=<id>`. */
export function usePagedList<Item extends { id: string }>(
  queryKey: QueryKey,
  itemSchema: ZodType<Item>,
  path: string,
): PagedList<Item> {
  const { http } = useClient();
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey,
      queryFn: ({ pageParam }) =>
        http.fetchJson(
          itemSchema.array(),
          'GET',
          `${path}?before=${pageParam}&limit=${DEFAULT_PAGE_SIZE}`,
        ),
      initialPageParam: '',
      getNextPageParam: (page) => (page.length < DEFAULT_PAGE_SIZE ? undefined : page.at(-1)?.id),
      select: ({ pages }) => pages.flat(),
    },
  );
  return {
    data,
    error,
    refetch,
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
