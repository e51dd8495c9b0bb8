import {
  CONSUMER_NUMBER_DIGITS,
  readConsumerNumber,
} from '@smart-gas-meter/domain/consumerNumber';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { publicApi } from 'src/account/api';
import { t } from 'src/i18n';
import { asFailure, lookUpMeter } from 'src/networking';
import type { RechargeMeter } from 'src/types/routes';
import { failureLine } from 'src/wording/failureWords';

interface Outcome {
  busy?: boolean;
  meter?: RechargeMeter;
  /** Something wrong with the number, shown at the field. */
  problem?: string;
  /** Something wrong with the call. */
  trouble?: string;
}

async function outcomeFor(consumerNumber: string): Promise<Outcome> {
  try {
    const { maskedName, ...meter } = await lookUpMeter(
      publicApi,
      consumerNumber,
    );
    return { meter: { ...meter, name: maskedName } };
  } catch (error) {
    return asFailure(error).code === 'MeterNotFound'
      ? { problem: t('quickPay.lookup.notFound') }
      : { trouble: failureLine(error) };
  }
}

/** An outcome belongs to the number that asked for it: any edit drops it, even one still on its way. */
export function useLookup() {
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<Outcome>({});
  const latest = useRef<Promise<Outcome> | null>(null);

  function edit(text: string) {
    latest.current = null;
    setTyped(text);
    setOutcome({});
  }

  async function find() {
    if (latest.current) return;
    const reading = readConsumerNumber(typed);
    if (!reading.ok) {
      setOutcome({
        problem: t(
          `quickPay.lookup.problem.${reading.problem}`,
          CONSUMER_NUMBER_DIGITS,
        ),
      });
      return;
    }
    const asked = outcomeFor(reading.consumerNumber);
    latest.current = asked;
    setOutcome({ busy: true });
    const answer = await asked;
    if (latest.current !== asked) return;
    latest.current = null;
    if (answer.meter) Keyboard.dismiss();
    setOutcome(answer);
  }

  return { typed, edit, find, ...outcome };
}
