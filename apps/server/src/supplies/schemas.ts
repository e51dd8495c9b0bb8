import {
  CONSUMER_NUMBER_DIGITS,
  readConsumerNumber,
} from '@smart-gas-meter/domain/consumerNumber';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { z } from 'zod';

export const typedConsumerNumber = z
  .string()
  .max(60)
  .overwrite(ungroupedDigits)
  .refine(
    digits => readConsumerNumber(digits).ok,
    `must be ${CONSUMER_NUMBER_DIGITS.least} to ${CONSUMER_NUMBER_DIGITS.most} digits`,
  );

export const consumerParams = z.object({ consumerNumber: typedConsumerNumber });
