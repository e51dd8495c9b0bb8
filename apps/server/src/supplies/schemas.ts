import {
  CONSUMER_NUMBER_DIGITS,
  readConsumerNumber,
  readSerialEnd,
  SERIAL_END_DIGITS,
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

export const meterQuerySchema = z.object({
  consumerNumber: typedConsumerNumber,
  serialEnd: z
    .string()
    .max(60)
    .overwrite(typed => readSerialEnd(typed) ?? '')
    .min(1, `must be the serial's last ${SERIAL_END_DIGITS} digits`)
    .optional(),
});

export const consumerParams = z.object({ consumerNumber: typedConsumerNumber });

export const whichSupply = {
  meterId: z
    .guid()
    .optional()
    .describe("An earlier customer's supply; by default, the present one's"),
};
