import {
  USAGE_PERIODS,
  type UsagePeriod,
} from '@smart-gas-meter/domain/wire/usage';
import { useState } from 'react';
import { Loaded } from '../../common/Loaded';
import { Table } from '../../common/Table';
import { Tabs } from '../../common/Tabs';
import { useApi, type Reply } from '../../networking/api';
import type { Supply } from '../../networking/records';
import { day, inWords, money, month } from '../../utils/format';

type Bucket = Reply<'/backoffice/supplies/{meterId}/usage'>['buckets'][number];

/** The table below it holds the same figures in words. */
function Bars({ buckets }: { buckets: Bucket[] }) {
  const most = Math.max(...buckets.map(({ scm }) => Number(scm)));
  return (
    most > 0 && (
      <div className="bars" aria-hidden="true">
        {buckets.map(({ start, scm, estimated }) => (
          <i
            key={start}
            title={`${day(start)}: ${scm} SCM`}
            className={estimated ? 'estimated' : undefined}
            style={{ height: `${(100 * Number(scm)) / most}%` }}
          />
        ))}
      </div>
    )
  );
}

export function Use({ supply: { meterId } }: { supply: Supply }) {
  const [period, setPeriod] = useState<UsagePeriod>('daily');
  const usage = useApi('get', '/backoffice/supplies/{meterId}/usage', {
    params: { path: { meterId }, query: { period } },
  });
  return (
    <>
      <Tabs
        label="Period"
        choices={USAGE_PERIODS}
        chosen={period}
        wordsOf={inWords}
        onChoose={setPeriod}
      />
      <Loaded query={usage}>
        {({ buckets }) => (
          <>
            <Bars buckets={buckets} />
            <Table
              items={
                buckets.some(({ scm }) => Number(scm))
                  ? buckets.toReversed()
                  : []
              }
              whenEmpty="No gas was used in this time."
              columns={{
                'From': ({ start }) =>
                  (period === 'monthly' ? month : day)(start),
                'Basis': ({ estimated }) => (estimated ? 'Estimated' : 'Read'),
                'Gas used': { end: ({ scm }) => `${scm} SCM` },
                'Cost': { end: ({ cost }) => money(cost) },
              }}
            />
          </>
        )}
      </Loaded>
    </>
  );
}
