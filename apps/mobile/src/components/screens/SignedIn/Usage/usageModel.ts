import { litresOf, moneyOf, scmText } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import type { Usage, UsagePeriod } from '@smart-gas-meter/domain/wire/usage';
import moment from 'moment';
import { t } from 'src/i18n';
import {
  currencySign,
  moneyLabel,
  scmFigure,
  scmLabel,
  sumLabel,
} from 'src/utils/format';
import { barSpans, type Span } from 'src/utils/usageWindow';
import { calendarLabel } from 'src/wording/dates';

export const MEASURES = ['scm', 'cost'] as const;
export type Measure = (typeof MEASURES)[number];

interface Bar {
  start: CalendarDate;
  /** The two lines under the bar. */
  axis: [string, string];
  title: string;
  figures: string;
  /** Null where there were no readings, which is not the same as no use. */
  value: number | null;
  estimated: boolean;
}

export interface UsageChart {
  period: UsagePeriod;
  unit: string;
  bars: Bar[];
  /** The grid's values, rising from zero to at least the tallest bar. */
  ticks: number[];
}

const MOST_GRID_STEPS = 4;
const LEAST_PEAK: Record<Measure, number> = { scm: 0.04, cost: 4 };

const dateText = (
  date: CalendarDate,
  format:
    | 'weekday'
    | 'day'
    | 'month'
    | 'year'
    | 'dayMonth'
    | 'monthYear'
    | 'fullDay'
    | 'fullMonth',
) => moment.utc(date).format(t(`statements.formats.${format}`));

/** "31 Dec – 6 Jan 2027", or "Aug 2026 – Jan 2027". */
export const spanLabel = (period: UsagePeriod, { from, to }: Span) =>
  t(
    'statements.usage.span',
    period === 'monthly'
      ? { from: dateText(from, 'monthYear'), to: dateText(to, 'monthYear') }
      : { from: dateText(from, 'dayMonth'), to: calendarLabel(to) },
  );

function barNames(
  period: UsagePeriod,
  span: Span,
): Pick<Bar, 'axis' | 'title'> {
  const { from } = span;
  switch (period) {
    case 'daily':
      return {
        axis: [dateText(from, 'day'), dateText(from, 'weekday')],
        title: dateText(from, 'fullDay'),
      };
    case 'weekly':
      return {
        axis: [dateText(from, 'day'), dateText(from, 'month')],
        title: spanLabel(period, span),
      };
    case 'monthly':
      return {
        axis: [dateText(from, 'month'), dateText(from, 'year')],
        title: dateText(from, 'fullMonth'),
      };
  }
}

function ticksUpTo(peak: number): number[] {
  const leastStep = peak / MOST_GRID_STEPS;
  const power = 10 ** Math.floor(Math.log10(leastStep));
  const step = power * ([1, 2, 5].find(n => n * power >= leastStep) ?? 10);
  return Array.from({ length: Math.ceil(peak / step) + 1 }, (_, index) =>
    Number((index * step).toPrecision(6)),
  );
}

export function usageChart(usage: Usage, measure: Measure): UsageChart {
  const bars = barSpans(usage.period, usage.from).map((span): Bar => {
    const bucket = usage.buckets.find(({ start }) => start === span.from);
    const estimated = bucket?.estimated ?? false;
    return {
      estimated,
      start: span.from,
      ...barNames(usage.period, span),
      value: bucket ? Number(bucket[measure]) : null,
      figures: bucket
        ? t(`statements.usage.${estimated ? 'estimate' : 'figures'}`, {
            scm: scmLabel(bucket.scm),
            cost: moneyLabel(bucket.cost, usage.currency),
          })
        : t('statements.usage.noReadings'),
    };
  });
  const values = bars.map(bar => bar.value ?? 0);
  return {
    period: usage.period,
    unit: measure === 'scm' ? t('common.scm') : currencySign(usage.currency),
    bars,
    ticks: ticksUpTo(Math.max(LEAST_PEAK[measure], ...values)),
  };
}

/** The place of the bar that is chosen at first: the latest that has readings. */
export const latestRead = (bars: Bar[]) =>
  Math.max(0, bars.map(bar => bar.value !== null).lastIndexOf(true));

export function usageTotals({ buckets, currency }: Usage) {
  const litres = buckets.reduce((sum, { scm }) => sum + litresOf(scm), 0);
  const money = buckets.reduce((sum, { cost }) => sum + moneyOf(cost), 0);
  return {
    scm: scmFigure(scmText(litres)),
    cost: sumLabel(money, currency),
  };
}
