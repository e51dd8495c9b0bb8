import type { Page } from '@smart-gas-meter/domain/wire/common';
import { useMemo, useState } from 'react';
import { asFailure, type CallFailure } from 'src/networking';
import type { PagedResource } from 'src/stores/pagedResource';
import { type ShownResource, useResource } from './useResource';

export interface ShownPages<Item> extends ShownResource<Item[]> {
  keyOf(item: Item): string;
  hasMore: boolean;
  moreFailure: CallFailure | null;
  loadMore(): Promise<void>;
}

/** Later pages by the cursor that fetched each, so a repeated or late one does no harm. */
type LaterPages<Item> = Partial<Record<string, Page<Item>>>;

function joinPages<Item>(
  first: Page<Item>,
  later: LaterPages<Item>,
  keyOf: (item: Item) => string,
): Page<Item> {
  const items = new Map<string, Item>();
  let nextCursor: string | null = null;
  let page: Page<Item> | undefined = first;
  while (page) {
    for (const item of page.items) {
      if (!items.has(keyOf(item))) items.set(keyOf(item), item);
    }
    nextCursor = page.nextCursor;
    page = nextCursor === null ? undefined : later[nextCursor];
  }
  return { items: [...items.values()], nextCursor };
}

export function usePagedResource<Item>(
  { firstPage, loadPage, keyOf }: PagedResource<Item>,
  everyMs?: number,
): ShownPages<Item> {
  const first = useResource(firstPage, everyMs);
  const [later, setLater] = useState<LaterPages<Item>>({});
  const [moreFailure, setMoreFailure] = useState<CallFailure | null>(null);
  const joined = useMemo(
    () => first.data && joinPages(first.data, later, keyOf),
    [first.data, later, keyOf],
  );
  const cursor = joined?.nextCursor ?? null;

  return {
    ...first,
    data: joined?.items ?? null,
    keyOf,
    hasMore: cursor !== null,
    moreFailure,
    async refresh() {
      await first.refresh();
      setLater({});
      setMoreFailure(null);
    },
    async loadMore() {
      if (cursor === null) return;
      setMoreFailure(null);
      try {
        const page = await loadPage(cursor);
        setLater(pages => ({ ...pages, [cursor]: page }));
      } catch (error) {
        setMoreFailure(asFailure(error));
      }
    },
  };
}
