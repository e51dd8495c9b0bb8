import { offer } from '../../acts/ActButton';
import { acceptFromMeter } from '../../acts/meterActs';
import {
  findable,
  howLongAgo,
  linkTo,
  twoLines,
  when,
} from '../../common/cells';
import type { Columns } from '../../common/Table';
import type { Paging } from '../../hooks/usePages';
import { api, type Reply } from '../../networking/api';
import { count, day, money, phone } from '../../utils/format';
import { supplyPage } from '../../utils/places';
import { workList } from './workList';

const TO_VISIT: Columns<Reply<'/backoffice/silent-meters'>['items'][number]> = {
  'Customer': meter =>
    twoLines(
      linkTo(supplyPage(meter.meterId), meter.customerName),
      meter.address,
    ),
  'Mobile': meter => phone(meter.mobile),
  'Meter': meter => meter.serial,
  'Last read': meter => howLongAgo(meter.lastNewsAt),
  'Balance': { end: meter => money(meter.balance) },
};

const NAMED: Columns<{ consumerNumber: string; serial: string }> = {
  'Consumer number': meter => findable(meter.consumerNumber),
  'Meter': meter => meter.serial,
};

const price = (rate: string, fixed: string) =>
  twoLines(`${money(rate)} per SCM`, `${money(fixed)} a month`);

export const METER_LISTS = {
  tampered: workList({
    name: 'Tampered meters',
    remedy:
      'These homes have no gas, and paying cannot help. Send an engineer to clear or replace the meter.',
    load: (query: Paging) =>
      api.GET('/backoffice/tampered-meters', { params: { query } }),
    columns: TO_VISIT,
  }),
  silent: workList({
    name: 'Silent meters',
    remedy:
      'No reading has come for over a day. Ask the customer to sync from the app beside the meter, or send an engineer.',
    load: (query: Paging) =>
      api.GET('/backoffice/silent-meters', { params: { query } }),
    columns: TO_VISIT,
  }),
  prices: workList({
    name: 'Old prices',
    remedy:
      "These meters have not taken their plan's price. A sync from any phone brings it. Replace a meter that never takes one.",
    load: (query: Paging) =>
      api.GET('/backoffice/late-prices', { params: { query } }),
    columns: {
      ...NAMED,
      'Since': meter => day(meter.since),
      'Meter charges': {
        end: meter => price(meter.meterRatePerScm, meter.meterFixedMonthly),
      },
      'Plan says': {
        end: meter => price(meter.planRatePerScm, meter.planFixedMonthly),
      },
    },
  }),
  clocks: workList({
    name: 'Wrong clocks',
    remedy:
      "A wrong clock starts days and new prices at the wrong time. Have it set with the maker's tool.",
    load: (query: Paging) =>
      api.GET('/backoffice/clock-drifts', { params: { query } }),
    columns: {
      ...NAMED,
      Clock: ({ slowBySeconds }) =>
        `${count(Math.round(Math.abs(slowBySeconds) / 60), 'minute')} ${slowBySeconds > 0 ? 'slow' : 'fast'}`,
    },
  }),
  settings: workList({
    name: 'Forgotten settings',
    remedy:
      'These meters hold prices or adjustments that a restored backup lacks. Enter any lost price under Plans, then have Finance accept the rest.',
    load: (query: Paging) =>
      api.GET('/backoffice/unknown-settings', { params: { query } }),
    columns: {
      ...NAMED,
      Prices: meter => (meter.hasOtherPrices ? 'Differ' : 'Agree'),
      Given: { end: meter => money(meter.given) },
      Taken: { end: meter => money(meter.taken) },
      Remedy: {
        end: ({ serial }) =>
          offer({ Accept: acceptFromMeter('settings', serial) }),
      },
    },
  }),
  alarms: workList({
    name: 'Meter alarms',
    remedy:
      'Find out whether the meter was reset or repaired. If its counter started again, Finance can accept that.',
    load: (query: Paging) =>
      api.GET('/backoffice/alarms', { params: { query } }),
    columns: {
      'Meter': alarm => twoLines(findable(alarm.serial), when(alarm.at)),
      'What happened': alarm => alarm.detail,
      'Remedy': {
        end: ({ kind, serial }) =>
          offer({
            Accept:
              kind !== 'RegisterStep' && acceptFromMeter('counter', serial),
          }),
      },
    },
  }),
};
