import {
  CONSUMER_NUMBER_DIGITS,
  type MeterQuery,
  readConsumerNumber,
  readSerialEnd,
  SERIAL_END_DIGITS,
} from '@smart-gas-meter/domain/consumerNumber';
import { useState } from 'react';
import { t } from 'src/i18n';
import { asFailure } from 'src/networking';

/** The fields that name a meter, in Quick Pay and Add Meter alike. */
export function useMeterQuery(onEdit: () => void) {
  const [number, setNumber] = useState('');
  const [serial, setSerial] = useState<string | null>(null);
  const [problems, setProblems] = useState<{
    number?: string;
    serial?: string;
  }>({});

  const editWith = (set: (typed: string) => void) => (typed: string) => {
    set(typed);
    setProblems({});
    onEdit();
  };

  function refuse(found: typeof problems) {
    setProblems(found);
    return null;
  }

  return {
    numberField: {
      value: number,
      problem: problems.number,
      onChangeText: editWith(setNumber),
    },
    /** Null until the server asks for it. */
    serialField:
      serial === null
        ? null
        : {
            value: serial,
            problem: problems.serial,
            onChangeText: editWith(setSerial),
          },
    refuse,
    /** Null if a field is wrong, which then says why. */
    read(): MeterQuery | null {
      const reading = readConsumerNumber(number);
      if (!reading.ok) {
        const key = `quickPay.lookup.problem.${reading.problem}` as const;
        return refuse({ number: t(key, CONSUMER_NUMBER_DIGITS) });
      }
      const serialEnd = serial === null ? undefined : readSerialEnd(serial);
      if (serialEnd === null) {
        const digits = SERIAL_END_DIGITS;
        return refuse({ serial: t('accounts.serialEnd.invalid', { digits }) });
      }
      setProblems({});
      return { consumerNumber: reading.consumerNumber, serialEnd };
    },
    /** Shows a refusal at the field that it is about. False if it is about neither. */
    takeRefusal(error: unknown): boolean {
      const { code } = asFailure(error);
      if (code === 'SerialNeeded') setSerial('');
      else if (code !== 'MeterNotFound') return false;
      else if (serial) refuse({ serial: t('accounts.serialEnd.noMatch') });
      else refuse({ number: t('quickPay.lookup.notFound') });
      return true;
    },
  };
}
