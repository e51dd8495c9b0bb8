import { useEffect } from 'react';
import { Link } from 'wouter';
import { Icon } from '../../common/Icon';
import { useApi } from '../../networking/api';
import { LIVE } from '../../networking/cache';
import { count } from '../../utils/format';
import { complaintPage } from '../../utils/places';

/** On every page, and in the tab's title, until somebody takes the leak. */
export function LeakAlert({ supplierName }: { supplierName: string }) {
  const { data, isError } = useApi(
    'get',
    '/backoffice/complaints',
    { params: { query: { category: 'Leak', limit: 200 } } },
    { ...LIVE, refetchIntervalInBackground: true },
  );
  const leaks = data?.items.filter(({ takenBy }) => !takenBy) ?? [];
  const [first] = leaks;
  useEffect(() => {
    const alarm = leaks.length ? `${count(leaks.length, 'gas leak')} · ` : '';
    document.title = `${alarm}${supplierName} desk`;
    return () => {
      document.title = `Signed out · ${supplierName} desk`;
    };
  }, [leaks.length, supplierName]);

  return (
    <>
      {first && (
        <div className="leak" role="alert">
          <Icon name="warning" />
          <p>
            <b>Gas leak</b> at{' '}
            <bdi>
              {first.address || `consumer number ${first.consumerNumber}`}
            </bdi>
            {leaks.length > 1 && `, and ${leaks.length - 1} more`}
          </p>
          <Link className="button small" href={complaintPage(first.reference)}>
            Open {first.reference}
          </Link>
        </div>
      )}
      {isError && (
        <p className="tag caution" role="status">
          No connection: new leaks will not show
        </p>
      )}
    </>
  );
}
