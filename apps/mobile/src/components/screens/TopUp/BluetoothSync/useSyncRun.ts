import { useEffect, useRef, useState } from 'react';
import { reportCrash } from 'src/device/crashReports';
import { useInFront } from 'src/hooks/useConnection';
import type { SyncScope } from 'src/sync/carried';
import { isDenial, SyncFailure } from 'src/sync/meterLink';
import { meterLink } from 'src/sync/phoneLink';
import { syncMeter } from 'src/sync/syncMeter';
import { NOT_STARTED, type SyncRun } from './syncRun';

function failureOf(error: unknown) {
  if (error instanceof SyncFailure) return error;
  reportCrash(error);
  return new SyncFailure('RadioNotReady');
}

export function useSyncRun(scope: SyncScope, bleId: string) {
  const [run, setRun] = useState(NOT_STARTED);
  const underWay = useRef<AbortController | null>(null);
  const inFront = useInFront();

  useEffect(() => () => underWay.current?.abort(), []);

  // On opening, and again on the way back from the phone's settings.
  useEffect(() => {
    if (!inFront || underWay.current) return;
    const show = (failure: SyncFailure | null) =>
      setRun(now => {
        if (now.stage === 'ended' && isDenial(now.failure?.problem ?? null)) {
          return failure ? now : NOT_STARTED;
        }
        return now.stage === 'ready' && isDenial(failure?.problem ?? null)
          ? { ...now, stage: 'ended', failure }
          : now;
      });
    meterLink.checkPermission().then(
      () => show(null),
      error => show(failureOf(error)),
    );
  }, [inFront]);

  async function start() {
    if (underWay.current) return;
    underWay.current = new AbortController();
    const amend = (change: Partial<SyncRun>) =>
      setRun(now => ({ ...now, ...change }));
    setRun({ ...NOT_STARTED, stage: 'running' });
    const failure = await syncMeter(scope, bleId, {
      signal: underWay.current.signal,
      onTokens: tokens => amend({ tokens }),
      onStep: step => amend({ step }),
      onAnswer: answer =>
        setRun(now => ({ ...now, answers: [...now.answers, answer] })),
    }).then(() => null, failureOf);
    underWay.current = null;
    amend({ stage: 'ended', failure });
  }

  return {
    run,
    start: () => void start(),
    cancel: () => underWay.current?.abort(),
  };
}
