import { getCoreRowModel, useReactTable } from '@tanstack/react-table';
import type { ReactNode } from 'react';
import type { Pages } from '../hooks/usePages';
import { Empty } from './Empty';
import { Loaded } from './Loaded';

type Cell<Item> = (item: Item) => ReactNode;

/** By heading. Figures and buttons stand at the end of their cell. */
export type Columns<Item> = Record<string, Cell<Item> | { end: Cell<Item> }>;

interface Layout<Item> {
  columns: Columns<NoInfer<Item>>;
  whenEmpty: string;
}

export function Table<Item>({
  items,
  columns,
  whenEmpty,
}: Layout<Item> & { items: Item[] }) {
  const table = useReactTable({
    // A new list each time, since the table would otherwise keep cells whose ages have moved on.
    data: [...items],
    autoResetAll: false,
    columns: Object.entries(columns).map(([id, cell]) => ({
      id,
      accessorFn: 'end' in cell ? cell.end : cell,
    })),
    getCoreRowModel: getCoreRowModel(),
  });
  const classOf = (id: string) =>
    typeof columns[id] === 'object' ? 'end' : undefined;
  if (items.length === 0) return <Empty>{whenEmpty}</Empty>;
  return (
    <div className="table">
      <table>
        <thead>
          <tr>
            {table.getFlatHeaders().map(({ id }) => (
              <th key={id} scope="col" className={classOf(id)}>
                {id}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {table.getRowModel().rows.map(row => (
            <tr key={row.id}>
              {row.getAllCells().map(cell => (
                <td key={cell.id} className={classOf(cell.column.id)}>
                  {cell.getValue<ReactNode>()}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export const ShowMore = <Item,>({ pages }: { pages: Pages<Item> }) =>
  pages.hasNextPage && (
    <button
      className="button small more"
      aria-busy={pages.isFetchingNextPage}
      onClick={() => pages.fetchNextPage()}>
      Show more
    </button>
  );

export const PagedTable = <Item,>({
  pages,
  ...layout
}: Layout<Item> & { pages: Pages<Item> }) => (
  <>
    <Loaded query={pages}>
      {items => <Table items={items} {...layout} />}
    </Loaded>
    <ShowMore pages={pages} />
  </>
);
