import { isUrgent } from '@smart-gas-meter/domain/complaintStates';
import { HOUR_MS, later } from '@smart-gas-meter/domain/time';
import type { ComplaintCategory } from '@smart-gas-meter/domain/wire/complaints';
import type { Settings } from '../settings';

export function answerByFor(
  settings: Settings,
  category: ComplaintCategory,
  from: Date,
): Date {
  const hours = isUrgent(category)
    ? settings.URGENT_ANSWER_HOURS
    : settings.ORDINARY_ANSWER_HOURS;
  return later(from, hours * HOUR_MS);
}
