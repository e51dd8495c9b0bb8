import type { ReactNode } from 'react';
import { Problem } from './Problem';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Grey blocks, then the data. If a refresh fails, the old data stays under the reason. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { data, error } = query;
  return (
    <>
      <Problem error={error}>
        {data !== undefined && <span>This may be out of date.</span>}
        <button className="button small" onClick={() => query.refetch()}>
          Try again
        </button>
      </Problem>
      {data !== undefined
        ? children(data)
        : !error && (
            <div className="blocks" role="status" aria-label="Loading">
              <i />
              <i />
              <i />
            </div>
          )}
    </>
  );
}
