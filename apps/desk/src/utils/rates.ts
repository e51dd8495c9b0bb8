import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';

/** The server gives a plan's rates oldest first. */
export const rateOn = <Rate extends { validFrom: CalendarDate }>(
  { rates }: { rates: Rate[] },
  date: CalendarDate,
) => rates.findLast(({ validFrom }) => validFrom <= date);
