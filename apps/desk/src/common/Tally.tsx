import type { Pages } from '../hooks/usePages';
import { Tag, type Tone } from './Tag';

/** How many rows a list has, as far as it is loaded. An empty one shows nothing. */
export const Tally = <Item,>({
  pages: { data = [], hasNextPage },
  tone,
}: {
  pages: Pages<Item>;
  tone: Tone;
}) =>
  data.length > 0 && (
    <Tag tone={tone}>
      {data.length}
      {hasNextPage && '+'}
    </Tag>
  );
