import { Counter } from 'prom-client';

export type Fate =
  | 'Accepted'
  | 'Repeated'
  | 'Malformed'
  | 'UnknownMeter'
  | 'BadTag'
  | 'CounterClash'
  | 'NotStored';

export const reportsTaken = new Counter({
  name: 'meter_reports_total',
  help: 'Messages from meters, by the channel they came over and what became of them',
  labelNames: ['channel', 'fate'],
});
