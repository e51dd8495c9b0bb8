import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { publicApi } from 'src/account/api';
import { useMeterQuery } from 'src/hooks';
import { lookUpMeter } from 'src/networking';
import type { RechargeMeter } from 'src/types/routes';
import { failureLine } from 'src/wording/failureWords';

interface Outcome {
  busy?: boolean;
  meter?: RechargeMeter;
  /** Something wrong with the call. */
  trouble?: string;
}

/** An outcome belongs to the number that asked for it: any edit drops it, even one still on its way. */
export function useLookup() {
  const [outcome, setOutcome] = useState<Outcome>({});
  const latest = useRef<Promise<unknown> | null>(null);

  function settle(next: Outcome) {
    latest.current = null;
    setOutcome(next);
  }
  const { read, takeRefusal, numberField, serialField } = useMeterQuery(() =>
    settle({}),
  );

  async function find() {
    const query = latest.current ? null : read();
    if (!query) return;
    const asked = lookUpMeter(publicApi, query);
    latest.current = asked;
    setOutcome({ busy: true });
    try {
      const { maskedName, ...meter } = await asked;
      if (latest.current !== asked) return;
      Keyboard.dismiss();
      settle({ meter: { ...meter, name: maskedName } });
    } catch (error) {
      if (latest.current !== asked) return;
      settle(takeRefusal(error) ? {} : { trouble: failureLine(error) });
    }
  }

  return { numberField, serialField, find, ...outcome };
}
