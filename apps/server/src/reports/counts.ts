import { Counter } from 'prom-client';
import type { Services } from '../services';

export type ReportResult =
  | 'Accepted'
  | 'Repeated'
  | 'Malformed'
  | 'UnknownMeter'
  | 'BadTag'
  | 'CounterClash'
  | 'BeforeRestart'
  | 'NotStored';

const NAME = 'gas_meter_reports_total';

export function countReports(
  { metrics }: Services,
  channel: string,
  result: ReportResult,
  count = 1,
): void {
  const known = metrics.getSingleMetric(NAME);
  const counter =
    known instanceof Counter
      ? known
      : new Counter({
          name: NAME,
          help: 'Messages from meters, by channel and by what became of them',
          labelNames: ['channel', 'result'],
          registers: [metrics],
        });
  counter.inc({ channel, result }, count);
}
