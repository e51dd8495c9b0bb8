import type { Page } from '@smart-gas-meter/domain/wire/common';
import { useInfiniteQuery } from '@tanstack/react-query';
import { dataOf } from '../networking/api';

export type Paging = { cursor?: string };

export type LoadPage<Item> = (query: Paging) => Promise<{ data?: Page<Item> }>;

export const usePages = <Item>(
  queryKey: unknown[],
  load: LoadPage<Item>,
  options?: { refetchInterval: number },
) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      dataOf(load({ cursor: pageParam || undefined })),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    ...options,
  });

export type Pages<Item> = ReturnType<typeof usePages<Item>>;
