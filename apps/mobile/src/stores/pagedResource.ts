import type { Page } from '@smart-gas-meter/domain/wire/common';
import { cachedResource, type Resource } from './cachedResource';

export interface PagedResource<Item> {
  /** Only this much is kept for offline use. */
  firstPage: Resource<Page<Item>>;
  loadPage(cursor: string): Promise<Page<Item>>;
  keyOf(item: Item): string;
}

export function pagedResource<Args extends string[], Item>(
  name: string,
  load: (cursor: string | undefined, ...args: Args) => Promise<Page<Item>>,
  keyOf: (item: Item) => string,
) {
  const firstPage = cachedResource(name, (...args: Args) =>
    load(undefined, ...args),
  );
  return (...args: Args): PagedResource<Item> => ({
    firstPage: firstPage(...args),
    loadPage: cursor => load(cursor, ...args),
    keyOf,
  });
}
