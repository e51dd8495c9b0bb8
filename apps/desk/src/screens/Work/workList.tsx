import type { ComponentType } from 'react';
import { PagedTable, type Columns } from '../../common/Table';
import { Tag } from '../../common/Tag';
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
    const { data, hasNextPage, isError } = useRows();
    if (isError) return <Tag tone="problem">Failed</Tag>;
    if (!data?.length)
      return <span className="soft count">{data?.length}</span>;
    return (
      <Tag tone="caution">
        {data.length}
        {hasNextPage && '+'}
      </Tag>
    );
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
