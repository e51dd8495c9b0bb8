import type { ComponentType } from 'react';
import { PagedTable, type Columns } from '../../common/Table';
import { Tag } from '../../common/Tag';
import { Tally } from '../../common/Tally';
import { usePages, type LoadPage } from '../../hooks/usePages';

export interface WorkList {
  name: string;
  /** What it means, and what to do. */
  remedy: string;
  Count?: ComponentType;
  Rows: ComponentType;
}

export function workList<Item>(
  list: Pick<WorkList, 'name' | 'remedy'> & {
    load: LoadPage<Item>;
    columns: Columns<NoInfer<Item>>;
  },
): WorkList {
  const useRows = () => usePages(['work', list.name], list.load);

  function Count() {
    const pages = useRows();
    if (pages.isError) return <Tag tone="problem">Failed</Tag>;
    return <Tally pages={pages} tone="caution" />;
  }

  const Rows = () => (
    <PagedTable
      pages={useRows()}
      columns={list.columns}
      whenEmpty="Nothing here needs you."
    />
  );

  return { ...list, Count, Rows };
}
